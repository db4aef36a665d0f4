/**
 * An in-memory @dr.pogodin/react-native-fs. Like the library, it does not percent-decode paths or
 * create parent directories. It has no stat(), which fails for content URIs.
 */
export const CONTAINER_PATH = '/var/mobile/Containers/Data/Application/7A1C';
export const CachesDirectoryPath = `${CONTAINER_PATH}/Library/Caches`;
export const DocumentDirectoryPath = `${CONTAINER_PATH}/Documents`;
export const MainBundlePath = '/var/containers/Bundle/Application/42F0/Washwright.app';

function createState() {
  return {
    files: new Map<string, Buffer>(),
    androidAssets: new Map<string, Buffer>(),
    directoryMtimes: new Map<string, Date>(),
    maxChunkLength: Infinity,
    rejectsAtEndOfFile: false,
    readByteCount: 0,
  };
}

export const fileSystem = createState();

export function resetFileSystem() {
  Object.assign(fileSystem, createState());
}

function getEntry<Entry>(entries: Map<string, Entry>, path: string) {
  const entry = entries.get(path.replace(/^file:\/\//, ''));
  if (!entry) {
    throw Object.assign(new Error(`ENOENT: path=${path}`), { code: 'ENOENT' });
  }
  return entry;
}

function getParentPath(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

export async function read(path: string, length: number, position: number, encoding?: 'base64') {
  const contents = getEntry(fileSystem.files, path);
  if (fileSystem.rejectsAtEndOfFile && position >= contents.length) {
    throw Object.assign(new Error('length=-1'), { code: 'RNFS' });
  }
  // On iOS, length 0 reads to the end of the file.
  const chunkLength = Math.min(length || Infinity, fileSystem.maxChunkLength);
  const chunk = contents.subarray(position, position + chunkLength);
  fileSystem.readByteCount += chunk.length;
  return chunk.toString(encoding);
}

export async function readFile(path: string, encoding?: 'base64') {
  return getEntry(fileSystem.files, path).toString(encoding);
}

export async function readFileAssets(path: string, encoding?: 'base64') {
  return getEntry(fileSystem.androidAssets, path).toString(encoding);
}

export async function writeFile(path: string, contents: string, encoding?: 'base64') {
  getEntry(fileSystem.directoryMtimes, getParentPath(path));
  fileSystem.files.set(path, Buffer.from(contents, encoding));
}

export async function exists(path: string) {
  return fileSystem.files.has(path) || fileSystem.directoryMtimes.has(path);
}

export async function mkdir(path: string) {
  for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
    fileSystem.directoryMtimes.set(directory, new Date());
  }
}

/** Lists subdirectories only. */
export async function readDir(directory: string) {
  getEntry(fileSystem.directoryMtimes, directory);
  return [...fileSystem.directoryMtimes]
    .filter(([path]) => getParentPath(path) === directory)
    .map(([path, mtime]) => ({ path, mtime }));
}

export async function unlink(path: string) {
  if (!fileSystem.directoryMtimes.has(path)) {
    getEntry(fileSystem.files, path);
  }
  for (const entries of [fileSystem.files, fileSystem.directoryMtimes]) {
    for (const entryPath of entries.keys()) {
      if (entryPath === path || entryPath.startsWith(`${path}/`)) {
        entries.delete(entryPath);
      }
    }
  }
}
