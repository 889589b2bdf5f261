export * from './RecordParts';
