import { Redirect, Stack } from 'expo-router';

import { isAdmin, useCurrentProfile } from '@/api/session';

import { STACK_OPTIONS } from './stackOptions';

export function AdminLayout() {
  return isAdmin(useCurrentProfile()) ? (
    <Stack screenOptions={STACK_OPTIONS} />
  ) : (
    <Redirect href="/" />
  );
}
