/** For samples and for renders each, so that listening cannot push out a song's sounds. */
export const MAX_CACHED_BYTES = 200 * 2 ** 20;

interface CachedFile {
  size: number;
  lastModified: number | null;
}

/** The oldest downloads, as many as must go for the rest to fit in the phone's cache. */
export function filesToEvict<File extends CachedFile>(files: readonly File[]): File[] {
  // Reading a file's date asks the disk, so it is done once for each.
  const dated = files.map((file) => ({ file, time: file.lastModified ?? 0 }));
  const evicted: File[] = [];
  let bytes = 0;

  for (const { file } of dated.sort((a, b) => b.time - a.time)) {
    bytes += file.size;
    if (bytes > MAX_CACHED_BYTES) evicted.push(file);
  }
  return evicted;
}
