export * from './PlanForm';
export * from './usePlanForm';
