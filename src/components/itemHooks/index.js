export * from './useAddItem';
export * from './useCopy';
export * from './useMove';
export * from './useOpenLink';
export * from './useReveal';
