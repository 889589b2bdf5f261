export * from './Refused';
