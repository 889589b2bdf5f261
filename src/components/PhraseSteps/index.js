export * from './PhraseSteps';
export * from './PhraseWords';
