export * from './hooks';
export * from './rules';
