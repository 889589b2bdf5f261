export * from './HandOver';
