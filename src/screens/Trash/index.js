export * from './Trash';
