export * from './DeviceOnly';
