export * from './ui/Payment';
export * from './ui/Receipt';
