// The message is the reason code alone, so that an error can never carry vault content into a log.
class VaultError extends Error {
  constructor(reason, details = {}) {
    super(reason);
    Object.assign(this, details, { reason });
  }
}

export { VaultError };
