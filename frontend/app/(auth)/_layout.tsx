export { SignedOutLayout as default } from '@/navigation/SignedOutLayout';

export const unstable_settings = { anchor: 'sign-in' };
