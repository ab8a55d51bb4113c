export * from './ui/LatePhoto';
export * from './ui/OfferList';
export * from './ui/OwnerStatus';
export * from './ui/RequestActions';
