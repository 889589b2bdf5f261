export * from './EditPayment';
