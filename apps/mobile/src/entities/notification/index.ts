export * from './api/queries';
