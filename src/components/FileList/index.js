export * from './FileList';
