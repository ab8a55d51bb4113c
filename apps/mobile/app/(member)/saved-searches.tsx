export { SavedSearchesPage as default } from '@/pages/SavedSearchesPage';
