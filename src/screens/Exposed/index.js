export * from './Exposed';
