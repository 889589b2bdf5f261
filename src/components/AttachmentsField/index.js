export * from './AttachmentsField';
export { attachmentChanges, unstageAll as discardAttachments } from '../../store/files';
