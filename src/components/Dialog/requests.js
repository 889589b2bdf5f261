// Open dialogs by id. Their words and callbacks stay here, since route params hold ids only.
const requests = new Map();

export { requests };
