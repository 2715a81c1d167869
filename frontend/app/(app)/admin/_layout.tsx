export { AdminLayout as default } from '@/navigation/AdminLayout';
