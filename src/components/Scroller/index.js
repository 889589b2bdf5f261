export * from './Scroller';
export * from './useInSight';
