export { ListingPage as default } from '@/pages/ListingPage';
