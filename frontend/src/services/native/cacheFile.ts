import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'transfers';

// Android parses the file's URI with java.net.URI, which rejects the brackets and the caret too.
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|#%[\]^]/g;

/** A path named `fileName` in a new cache directory. The receiver of a file sees its name on disk. */
export function createCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(UNSAFE_CHARACTER_PATTERN, '-'));
}

export function deleteCacheFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
}
