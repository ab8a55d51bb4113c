export * from './api/queries';
export * from './model/waiting-photos';
export * from './model/wording';
export * from './ui/OfferTerms';
export * from './ui/RequestCard';
export * from './ui/RequestFacts';
export * from './ui/RequestPills';
