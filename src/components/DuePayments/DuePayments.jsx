const DuePayments = () => null;

export { DuePayments };
