export * from './PlanSettings';
