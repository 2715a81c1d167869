import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_KEY_PREFIX = 'account:';

/** An AsyncStorage key that is deleted at sign-out. Use it for anything a user typed or loaded. */
export function getAccountStorageKey(profileId: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${profileId}:${name}`;
}

export async function wipeAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
}
