const transfer = {};

export { transfer };
