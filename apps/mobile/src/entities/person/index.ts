export * from './api/queries';
export * from './ui/CallButton';
export * from './ui/PersonCard';
export * from './ui/PersonLine';
