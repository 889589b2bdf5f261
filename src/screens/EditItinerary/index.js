export * from './EditItinerary';
