const sync = {};

export { sync };
