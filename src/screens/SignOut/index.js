export * from './SignOut';
