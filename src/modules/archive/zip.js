// Export and import both load this on demand, so that fflate stays out of the first screen.
export * from './zipReader.js';
export * from './zipWriter.js';
