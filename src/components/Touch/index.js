export * from './Touch';
