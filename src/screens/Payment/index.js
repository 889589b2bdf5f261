export * from './Payment';
