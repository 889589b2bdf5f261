export * from './ListScreen';
export * from './Screen';
