export * from './ui/OwnOffer';
export * from './ui/ProviderActions';
