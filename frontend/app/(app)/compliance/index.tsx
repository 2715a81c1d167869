export { ComplianceScreen as default } from '@/features/compliance/screens/ComplianceScreen';
