export * from './adminOnly';
