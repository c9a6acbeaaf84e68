export * from './fields';
export * from './profile';
export * from './rules';
