export * from './Masked';
