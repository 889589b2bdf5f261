export * from './Trip';
