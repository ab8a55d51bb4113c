export { CommissionPage as default } from '@/pages/CommissionPage';
