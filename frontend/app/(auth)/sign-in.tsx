export { SignInScreen as default } from '@/features/accounts/screens/SignInScreen';
