export * from './Members';
