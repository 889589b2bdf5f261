export * from './Entitlement';
