export * from './NewPin';
export * from './NewPinSheet';
