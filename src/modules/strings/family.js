const family = {};

export { family };
