export { RequestsPage as default } from '@/pages/RequestsPage';
