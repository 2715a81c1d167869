export { EscalationScreen as default } from '@/features/escalations/screens/EscalationScreen';
