export * from './FieldValue';
