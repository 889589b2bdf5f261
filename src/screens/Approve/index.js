export * from './Approve';
