export * from './RefusedNotice';
