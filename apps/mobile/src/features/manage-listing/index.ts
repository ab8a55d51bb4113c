export * from './ui/OwnerActions';
export * from './ui/DealCard';
