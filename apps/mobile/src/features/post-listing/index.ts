export * from './ui/ListingEditor';
export * from './ui/PostButton';
