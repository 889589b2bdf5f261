export * from './Rotation';
