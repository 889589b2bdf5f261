export * from './ClearView';
