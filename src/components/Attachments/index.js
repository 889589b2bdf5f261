export * from './Attachments';
