export * from './Conflict';
