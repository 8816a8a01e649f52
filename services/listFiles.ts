import { getAdapter } from '@/services/device';

/** Returns the path, relative to `directory`, of every file below it. */
export async function listFiles(directory: string): Promise<string[]> {
  const paths: string[] = [];
  for (const { name, isDirectory } of await getAdapter('files').listDirectory(directory)) {
    if (isDirectory)
      paths.push(...(await listFiles(`${directory}/${name}`)).map((path) => `${name}/${path}`));
    else paths.push(name);
  }
  return paths;
}
