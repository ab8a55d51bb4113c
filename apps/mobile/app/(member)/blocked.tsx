export { BlockedPage as default } from '@/pages/BlockedPage';
