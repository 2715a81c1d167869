export { ToolboxScreen as default } from '@/features/toolbox/screens/ToolboxScreen';
