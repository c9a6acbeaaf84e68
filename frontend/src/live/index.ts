export { touches, type LiveEvent } from './client';
export * from './hooks';
export * from './notifications';
export type { StreamFetch } from './stream';
