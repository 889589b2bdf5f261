export * from './PlanList';
