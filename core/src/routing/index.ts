export * from './planCheck';
