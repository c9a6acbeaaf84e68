import { endpoints, type Endpoint, type EndpointName } from '@waste/core';

// What making a call needs of the contracts, without their schemas. The website's build replaces this
// file with its values, which keeps zod out of the first load, so it may export only plain data.

export { HEARTBEAT_MS, SESSION_HEADER } from '@waste/core';

interface CallShape extends Pick<Endpoint, 'method' | 'path' | 'resources' | 'produces'> {
  isPublic: boolean;
  hasQuery: boolean;
  hasReply: boolean;
}

function shapeOf({ method, path, resources, produces, access, query, reply }: Endpoint): CallShape {
  return {
    method,
    path,
    resources,
    produces,
    isPublic: access === 'public',
    hasQuery: Boolean(query),
    hasReply: Boolean(reply),
  };
}

export const calls = Object.fromEntries(
  Object.entries(endpoints).map(([name, endpoint]) => [name, shapeOf(endpoint)]),
) as Record<EndpointName, CallShape>;
