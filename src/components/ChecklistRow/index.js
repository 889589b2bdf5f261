export * from './ChecklistRow';
