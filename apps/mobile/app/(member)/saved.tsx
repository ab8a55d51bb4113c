export { SavedPage as default } from '@/pages/SavedPage';
