export * from './NameForm';
