const PlanSettings = () => null;

export { PlanSettings };
