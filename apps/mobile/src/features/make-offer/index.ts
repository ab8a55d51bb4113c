export * from './ui/OwnOffer';
