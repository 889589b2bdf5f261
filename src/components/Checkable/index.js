export * from './Checkable';
