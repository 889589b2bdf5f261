export * from './DuePayments';
