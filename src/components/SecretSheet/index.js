export * from './SecretSheet';
