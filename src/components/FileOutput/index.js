export * from './FileOutput';
