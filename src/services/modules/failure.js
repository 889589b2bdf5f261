const failure = (reason, cause) => Object.assign(new Error(reason, { cause }), { reason });

export { failure };
