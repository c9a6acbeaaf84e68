import { accountEndpoints } from './accounts';
import { batchEndpoints } from './batches';
import { conflictEndpoints } from './conflicts';
import { dashboardEndpoints } from './dashboard';
import { documentEndpoints } from './documents';
import { drivingEndpoints } from './driving';
import { importEndpoints } from './imports';
import { liveEndpoints } from './live';
import { manifestEndpoints } from './manifests';
import { organizationEndpoints } from './organization';
import { outboxEndpoints } from './outbox';
import { receivingEndpoints } from './receiving';
import { requestEndpoints } from './requests';
import { routeEndpoints } from './routes';
import { setupEndpoints } from './setup';
import { signatureEndpoints } from './signatures';
import { systemEndpoints } from './system';

export * from './accounts';
export * from './batches';
export * from './common';
export * from './conflicts';
export * from './dashboard';
export * from './documents';
export * from './driving';
export * from './endpoint';
export * from './imports';
export * from './live';
export * from './manifests';
export * from './organization';
export * from './outbox';
export * from './receiving';
export * from './requests';
export * from './routes';
export * from './setup';
export * from './signatures';
export * from './system';

/** Every call of the API, by name. */
export const endpoints = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...organizationEndpoints,
  ...setupEndpoints,
  ...importEndpoints,
  ...requestEndpoints,
  ...routeEndpoints,
  ...drivingEndpoints,
  ...signatureEndpoints,
  ...outboxEndpoints,
  ...batchEndpoints,
  ...receivingEndpoints,
  ...manifestEndpoints,
  ...documentEndpoints,
  ...conflictEndpoints,
  ...liveEndpoints,
  ...dashboardEndpoints,
};
export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
