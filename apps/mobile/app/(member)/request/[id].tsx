export { RequestPage as default } from '@/pages/RequestPage';
