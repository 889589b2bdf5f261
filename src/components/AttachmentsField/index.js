export * from './AttachmentsField';
