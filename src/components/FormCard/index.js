export * from './FormCard';
