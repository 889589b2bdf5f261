export * from './CreateHousehold';
