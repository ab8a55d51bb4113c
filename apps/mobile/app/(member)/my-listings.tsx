export { MyListingsPage as default } from '@/pages/MyListingsPage';
