export * from './ui/RateButton';
