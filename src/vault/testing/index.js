export * from './devices.js';
export * from './nodePorts.js';
