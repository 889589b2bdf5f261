export * from './ItemFields';
