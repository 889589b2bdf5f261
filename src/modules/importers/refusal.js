// The message is written for the user, and is shown as it is.
const refusal = (message) => Object.assign(new Error(message), { reason: 'refused-file' });

export { refusal };
