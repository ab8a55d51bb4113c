export * from './ui/OwnerActions';
