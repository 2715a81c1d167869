export { AuditLogScreen as default } from '@/features/compliance/screens/AuditLogScreen';
