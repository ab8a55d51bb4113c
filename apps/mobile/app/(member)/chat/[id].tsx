export { ThreadPage as default } from '@/pages/ThreadPage';
