export * from './Export';
