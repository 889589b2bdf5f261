const Entitlement = () => null;

export { Entitlement };
