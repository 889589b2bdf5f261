export * from './EditItem';
