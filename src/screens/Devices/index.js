export * from './Devices';
