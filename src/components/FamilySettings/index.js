export * from './FamilySettings';
