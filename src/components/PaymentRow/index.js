export * from './PaymentRow';
