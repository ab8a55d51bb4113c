export * from './api/queries';
export * from './ui/Totals';
