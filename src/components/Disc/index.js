export * from './Disc';
