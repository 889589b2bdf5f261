export * from './EditChecklist';
