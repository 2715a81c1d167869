export { SetUpAccountScreen as default } from '@/features/accounts/screens/EmailCodeScreens';
