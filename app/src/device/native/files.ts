import { checkFileSize } from '@einvoice/core/file-size';
import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { DialogOutcome, NamedFile } from '../device';
import { deleteFile, readFile, withTemporaryFile } from './disk';

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

export async function share(file: NamedFile): Promise<DialogOutcome> {
  const { success } = await withTemporaryFile(file, (url) =>
    Share.open({ urls: [url], type: file.mimeType, failOnCancel: false }),
  );
  return success ? 'done' : 'cancelled';
}

export async function save(file: NamedFile): Promise<DialogOutcome> {
  const saved = await withTemporaryFile(file, (url) =>
    saveDocuments({ sourceUris: [url], copy: true }).catch(nullIfCancelled),
  );
  return saved ? 'done' : 'cancelled';
}

export async function pickFile(maxMegabytes = Infinity): Promise<NamedFile | null> {
  // In this mode iOS hands over a copy, which is ours to delete.
  const picked = await pick({ mode: 'import' }).catch(nullIfCancelled);
  if (!picked) return null;
  const [{ name, type, size, uri }] = picked;
  try {
    checkFileSize(size ?? 0, maxMegabytes);
    return { name: name ?? '', mimeType: type ?? '', bytes: await readFile(uri) };
  } finally {
    await deleteFile(uri);
  }
}
