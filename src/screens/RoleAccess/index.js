export * from './RoleAccess';
