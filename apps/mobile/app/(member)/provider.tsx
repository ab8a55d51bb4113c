export { ProviderPage as default } from '@/pages/ProviderPage';
