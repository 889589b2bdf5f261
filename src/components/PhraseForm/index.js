export * from './PhraseForm';
