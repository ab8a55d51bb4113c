export * from './ui/QuickRequestButtons';
export * from './ui/RequestEditor';
