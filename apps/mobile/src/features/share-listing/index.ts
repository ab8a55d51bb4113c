export * from './ui/sharing';
