import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import type { NamedFile } from '../device';

const { fs } = BlobUtil;

/** System sheets and the PDF view take files. This one lives until `task` ends. */
export async function withTemporaryFile<T>(
  { name, bytes }: NamedFile,
  task: (url: string) => Promise<T>,
): Promise<T> {
  const folder = `${fs.dirs.CacheDir}/${uuid()}`;
  const path = `${folder}/${name}`;
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  await fs.writeFile(path, btoa(binary), 'base64');
  try {
    return await task(encodeURI(`file://${path}`));
  } finally {
    await fs.unlink(folder);
  }
}

const pathOf = (url: string): string => decodeURIComponent(url.replace('file://', ''));

export async function readFile(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const binary = atob((await fs.readFile(pathOf(url), 'base64')) as string);
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

export const deleteFile = (url: string): Promise<void> => fs.unlink(pathOf(url));
