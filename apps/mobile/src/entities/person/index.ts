export * from './ui/PersonLine';
