export * from './PinField';
