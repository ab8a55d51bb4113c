export * from './ui/QuickRequestButtons';
export * from './ui/RequestForm';
