import { Dirs, FileSystem, Util } from 'react-native-file-access';

function resolvePath(path) {
  return `${Dirs.DocumentDir}/${path}`;
}

function formatUri(path) {
  return `file://${resolvePath(path)}`;
}

/** An interrupted `write` leaves a `.partial` file, never a truncated `path`. */
async function writeAtomically(path, write) {
  const destination = resolvePath(path);
  const directory = Util.dirname(destination);
  try {
    await FileSystem.mkdir(directory);
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
  await write(`${destination}.partial`);
  await FileSystem.mv(`${destination}.partial`, destination);
}

/**
 * Durable files. A `path` is relative to the app's documents directory, whose
 * absolute path changes with each iOS app update.
 */
export const fileStorage = {
  copyFile(sourceUri, path) {
    return writeAtomically(path, (target) => FileSystem.cp(sourceUri, target));
  },

  downloadFile({ url, headers }, path) {
    return writeAtomically(path, async (target) => {
      const response = await FileSystem.fetch(url, { headers, path: target });
      if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}`);
      }
    });
  },

  /** Resolves with a URI for `<Image>`, or null if `path` does not exist. */
  async getFileUri(path) {
    const exists = await FileSystem.exists(resolvePath(path));
    return exists ? formatUri(path) : null;
  },

  /** Resolves with a value for `FormData.append` that streams the file. */
  async createFormPart(path) {
    return {
      uri: formatUri(path),
      name: Util.basename(path),
      type: 'application/octet-stream',
    };
  },

  async listFileNames(directory) {
    const exists = await FileSystem.exists(resolvePath(directory));
    return exists ? FileSystem.ls(resolvePath(directory)) : [];
  },

  deleteFile(path) {
    return FileSystem.unlink(resolvePath(path));
  },
};
