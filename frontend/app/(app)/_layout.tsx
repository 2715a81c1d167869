export { SignedInLayout as default } from '@/navigation/SignedInLayout';

// A screen opened by a link goes back to the tabs.
export const unstable_settings = { anchor: '(tabs)' };
