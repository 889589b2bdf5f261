export * from './RoleChoice';
