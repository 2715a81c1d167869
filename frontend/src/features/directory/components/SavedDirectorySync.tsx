import { useSavedDirectorySync } from '../savedDirectory';

/** Keeps the directory searchable offline, also for someone who has never opened it. */
export function SavedDirectorySync() {
  useSavedDirectorySync();
  return null;
}
