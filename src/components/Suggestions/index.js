export * from './Suggestions';
