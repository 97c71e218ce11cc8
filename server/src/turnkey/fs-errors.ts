/** For `catch`: passes over the file system's errors with these codes, and no others. */
export const ignoring =
  (...codes: string[]) =>
  (error: NodeJS.ErrnoException): null => {
    if (!codes.includes(error.code ?? '')) throw error;
    return null;
  };

export const ifMissing = ignoring('ENOENT', 'ENOTDIR');

/** By its text, which is all that is left of an error from another thread. */
export const isFileError = ({ message }: Error): boolean => /^E[A-Z]+: /.test(message);
