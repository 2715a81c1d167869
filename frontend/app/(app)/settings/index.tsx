export { SettingsScreen as default } from '@/features/accounts/screens/SettingsScreen';
