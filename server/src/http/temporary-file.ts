import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** For appending to and reading back. It has no name, so it goes when it is closed, even by a crash. */
export async function openTemporaryFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `einvoice-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path).catch(async (error: unknown) => {
    await file.close();
    throw error;
  });
  return file;
}
