export * from './Restore';
