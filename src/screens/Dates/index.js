export * from './Dates';
