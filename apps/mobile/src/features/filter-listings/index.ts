export * from './model/use-filters';
export * from './ui/FilterBar';
export * from './ui/KeywordBox';
