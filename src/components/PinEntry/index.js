export * from './PinEntry';
export * from './PinSheet';
