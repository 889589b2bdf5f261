export * from './DataSettings';
