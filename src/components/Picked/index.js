export * from './Picked';
