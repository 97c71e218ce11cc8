import type { FileHandle } from 'node:fs/promises';
import { Duplex } from 'node:stream';
import { openTemporaryFile } from '../../http/temporary-file';

type Done = (error?: Error | null) => void;

/**
 * Passes bytes through a temporary file, so that the writer never waits for a slow reader.
 * fs-capacitor does this too, but it leaves its file behind when the process is killed, and it
 * overlooks a partial write, so a disk that is full for a moment would put zeros into an export.
 */
export class Spool extends Duplex {
  private readonly file: FileHandle;
  private written = 0;
  private sent = 0;
  private complete = false;
  private readerWaits = false;

  static async open(): Promise<Spool> {
    return new Spool(await openTemporaryFile());
  }

  private constructor(file: FileHandle) {
    super();
    this.file = file;
  }

  override _write(chunk: Buffer, _encoding: string, done: Done): void {
    this.file.appendFile(chunk).then(() => {
      this.written += chunk.length;
      if (this.readerWaits) this._read();
      done();
    }, done);
  }

  override _final(done: Done): void {
    this.complete = true;
    if (this.readerWaits) this._read();
    done();
  }

  override _read(): void {
    const size = Math.min(this.written - this.sent, this.readableHighWaterMark);
    this.readerWaits = size === 0 && !this.complete;
    if (size > 0) this.send(size).catch((error: Error) => this.destroy(error));
    else if (this.complete) this.push(null);
  }

  override _destroy(error: Error | null, done: Done): void {
    this.file.close().then(() => done(error), done);
  }

  private async send(size: number): Promise<void> {
    const { buffer, bytesRead } = await this.file.read(Buffer.alloc(size), { position: this.sent });
    this.sent += bytesRead;
    this.push(buffer.subarray(0, bytesRead));
  }
}
