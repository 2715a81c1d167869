export { TabsLayout as default } from '@/features/home/components/TabsLayout';
