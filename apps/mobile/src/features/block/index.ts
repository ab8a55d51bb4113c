export * from './ui/actions';
