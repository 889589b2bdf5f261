const Attachments = () => null;

export { Attachments };
