export * from './DeleteAccount';
