const defaultServer = location.origin;

export { defaultServer };
