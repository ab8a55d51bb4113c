export { SellerPage as default } from '@/pages/SellerPage';
