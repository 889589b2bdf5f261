const lock = {};

export { lock };
