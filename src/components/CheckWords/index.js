export * from './CheckWords';
