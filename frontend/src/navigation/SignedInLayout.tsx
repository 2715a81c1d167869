import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useState } from 'react';

import { useIsSignedIn } from '@/api/session';
import { SessionSync } from '@/api/SessionSync';
import { SavedDirectorySync } from '@/features/directory/components/SavedDirectorySync';
import { MessageSync } from '@/features/messages/components/MessageSync';
import { NotificationSync } from '@/features/notifications/components/NotificationSync';
import { ProgressSync } from '@/features/training/components/ProgressSync';

import { STACK_OPTIONS } from './stackOptions';

/** Sends the visitor to sign in, and from there on to the link that they opened. */
function RedirectDeepLink() {
  const [next] = useState(useUnstableGlobalHref());
  return <Redirect href={{ pathname: '/sign-in', params: next === '/' ? {} : { next } }} />;
}

export function SignedInLayout() {
  const isSignedIn = useIsSignedIn();
  const [wasOpenedSignedIn] = useState(isSignedIn);

  if (!isSignedIn) {
    // After a sign-out the next user starts at the feed, not at this user's last screen.
    return wasOpenedSignedIn ? <Redirect href="/sign-in" /> : <RedirectDeepLink />;
  }
  return (
    <SessionSync>
      <MessageSync />
      <ProgressSync />
      <SavedDirectorySync />
      <Stack screenOptions={STACK_OPTIONS} />
      <NotificationSync />
    </SessionSync>
  );
}
