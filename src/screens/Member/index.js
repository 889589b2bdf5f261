export * from './Member';
