export { TripPage as default } from '@/pages/TripPage';
