import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';

export function SearchButton() {
  return (
    <IconButton icon="search" accessibilityLabel="Search" onPress={() => router.push('/search')} />
  );
}
