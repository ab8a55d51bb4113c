export { NewRequestPage as default } from '@/pages/NewRequestPage';
