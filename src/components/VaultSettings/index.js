export * from './VaultSettings';
