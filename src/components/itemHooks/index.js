export * from './useAddItem';
export * from './useCopy';
export * from './useOpenLink';
export * from './useReveal';
