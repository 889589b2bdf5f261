export * from './Phrase';
