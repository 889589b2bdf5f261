export * from './JobProgress';
export * from './useJob';
export * from './useSource';
