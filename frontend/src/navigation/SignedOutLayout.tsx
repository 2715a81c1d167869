import { Redirect, Stack, useGlobalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useIsSignedIn } from '@/api/session';
import { isAppPath } from '@/lib/paths';

import { STACK_OPTIONS } from './stackOptions';

export function SignedOutLayout() {
  const isSignedIn = useIsSignedIn();
  const { next } = useGlobalSearchParams();
  // Kept in state because the parameter is gone once another signed-out screen opens.
  const [destination, setDestination] = useState('/');
  if (isAppPath(next) && next !== destination) {
    setDestination(next);
  }

  if (isSignedIn) {
    return <Redirect href={destination} withAnchor={destination !== '/'} />;
  }
  return <Stack screenOptions={STACK_OPTIONS} />;
}
