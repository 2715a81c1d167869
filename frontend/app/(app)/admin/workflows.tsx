export { WorkflowsScreen as default } from '@/features/escalations/screens/WorkflowsScreen';
