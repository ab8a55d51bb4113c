export { EditListingPage as default } from '@/pages/EditListingPage';
