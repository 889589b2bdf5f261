export * from './EnterPhrase';
