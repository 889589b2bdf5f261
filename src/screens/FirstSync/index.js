export * from './FirstSync';
