export * from './api/use-download-data';
export * from './ui/DeleteAccount';
