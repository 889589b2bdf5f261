export * from './Viewer';
