import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** A path named `fileName` in a new cache directory. The receiver of a file sees its name on disk. */
export function createCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'transfers', randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(/[/\\:*?"<>|#%]/g, '-'));
}
