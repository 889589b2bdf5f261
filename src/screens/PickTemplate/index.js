export * from './PickTemplate';
