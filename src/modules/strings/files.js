const files = {};

export { files };
