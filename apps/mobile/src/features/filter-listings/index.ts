export * from './model/use-filters';
export * from './ui/FilterBar';
export * from './ui/KeywordBox';
export { SavedSearchList } from './ui/saved-searches';
