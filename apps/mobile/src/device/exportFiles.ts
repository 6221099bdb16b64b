import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { ExportFiles } from '../services/exportFiles.ts';

const FOLDER = new Directory(Paths.cache, 'exports.v1');

export const exportFiles: ExportFiles = {
  append(name, bytes) {
    const file = new File(FOLDER, name);
    if (!file.exists) file.create({ intermediates: true });

    // On a full iPhone, `file.write` with `append` raises an exception that Swift cannot catch.
    withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },

  read: (name, offset, length) =>
    withHandle(new File(FOLDER, name), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return Promise.resolve(handle.readBytes(length));
    }),

  uriOf: (name) => new File(FOLDER, name).uri,
  names: () => (FOLDER.exists ? FOLDER.list().map(({ name }) => name) : []),

  remove(name) {
    const file = new File(FOLDER, name);
    if (file.exists) file.delete();
  },
};

function withHandle<Value>(file: File, mode: FileMode, work: (handle: FileHandle) => Value): Value {
  const handle = file.open(mode);

  try {
    return work(handle);
  } finally {
    handle.close();
  }
}
