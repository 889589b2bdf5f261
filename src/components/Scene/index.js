export * from './Inert';
export * from './Scene';
