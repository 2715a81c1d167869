export { ChangePasswordScreen as default } from '@/features/accounts/screens/ChangePasswordScreen';
