export * from './Category';
