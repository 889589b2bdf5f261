const common = {};

export { common };
