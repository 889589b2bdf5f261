export * from './Checklists';
