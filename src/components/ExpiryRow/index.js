export * from './ExpiryRow';
