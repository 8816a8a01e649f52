import { getBaseName, getParentPath } from '@/utils/paths';

/** The storage root is a subdirectory of the origin private file system, beside the SQLite pool. */
const ROOT_NAME = 'files';

let rootHandle: FileSystemDirectoryHandle | undefined;

export async function getDirectoryHandle(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  rootHandle ??= await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle(ROOT_NAME, { create: true });
  let handle = rootHandle;
  for (const name of path.split('/')) {
    if (name !== '' && name !== '.') handle = await handle.getDirectoryHandle(name, { create });
  }
  return handle;
}

const directoryHandles = new Map<string, FileSystemDirectoryHandle>();

export async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const parentPath = getParentPath(path);
  const cachedHandle = await directoryHandles
    .get(parentPath)
    ?.getFileHandle(getBaseName(path), { create })
    .catch(() => null);
  if (cachedHandle) return cachedHandle;
  const directory = await getDirectoryHandle(parentPath, create);
  directoryHandles.set(parentPath, directory);
  return directory.getFileHandle(getBaseName(path), { create });
}

export async function openFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export function findHandle(path: string): Promise<FileSystemFileHandle | FileSystemDirectoryHandle | null> {
  return getFileHandle(path).catch(() => getDirectoryHandle(path).catch(() => null));
}
