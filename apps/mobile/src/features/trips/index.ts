export * from './ui/FittingLoads';
export * from './ui/FittingTrucks';
export * from './ui/OwnTrips';
export * from './ui/ReturnTripBadge';
