// An error that screens put into words by its `reason`, as they do the engine's.
const failure = (reason, details) => Object.assign(new Error(reason), { ...details, reason });

export { failure };
