export * from './Payments';
