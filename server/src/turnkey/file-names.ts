import { isUtf8 } from 'node:buffer';

// A name on disk is bytes, and one that Windows wrote to a share may be Big5. Read as UTF-8, it
// would no longer lead to its file. So such a name is percent-encoded for as long as it is text.

const escape = (byte: string): string => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`;
const unescape = (code: string): string => String.fromCharCode(parseInt(code.slice(1), 16));

export const nameAsText = (name: Buffer): string =>
  isUtf8(name)
    ? name.toString().replaceAll('%', escape)
    : name.toString('latin1').replace(/[%\x80-\xff]/g, escape);

/** `path` is made of names from `nameAsText`. */
export function pathOnDisk(root: string, path: string): Buffer {
  const bytes = Buffer.from(path)
    .toString('latin1')
    .replace(/%[\dA-F]{2}/g, unescape);
  return Buffer.concat([Buffer.from(`${root}/`), Buffer.from(bytes, 'latin1')]);
}
