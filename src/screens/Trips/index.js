export * from './Trips';
