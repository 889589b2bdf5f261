export * from './PlanDetail';
