export * from './Emergency';
