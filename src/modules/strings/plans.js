const plans = {};

export { plans };
