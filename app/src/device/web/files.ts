import { checkFileSize } from '@einvoice/core/file-size';
import type { DialogOutcome, NamedFile } from '../device';

/** Safari reads a download's address only after its user has agreed to the download. */
const DOWNLOAD_LIFE_MS = 60_000;

const toFile = ({ name, mimeType, bytes }: NamedFile): File =>
  new File([bytes], name, { type: mimeType });

export async function save(file: NamedFile): Promise<DialogOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(toFile(file));
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFE_MS);
  return 'done';
}

async function openShareSheet(file: NamedFile): Promise<DialogOutcome> {
  try {
    await navigator.share({ files: [toFile(file)] });
    return 'done';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
}

const somePdf = toFile({ name: 'proof.pdf', mimeType: 'application/pdf', bytes: new Uint8Array() });

/** Null in a browser that shares only links, or nothing. */
export const share =
  'canShare' in navigator && navigator.canShare({ files: [somePdf] }) ? openShareSheet : null;

export async function pickFile(maxMegabytes = Infinity): Promise<NamedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  checkFileSize(file.size, maxMegabytes);
  return { name: file.name, mimeType: file.type, bytes: new Uint8Array(await file.arrayBuffer()) };
}
