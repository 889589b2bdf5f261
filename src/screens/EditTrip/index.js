export * from './EditTrip';
