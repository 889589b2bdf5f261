const AttachmentsField = () => null;

export { AttachmentsField };
