import { interpret } from './escpos';
import type { Roll } from './roll';

const CLEAR_BUFFERS = Buffer.from('10140801031401060208', 'hex');
const CLEARED = [0x37, 0x25, 0x00];
const FIXED_BITS = 0x12;
/** DLE DC4 1 for pin 2, where the drawer is, and for 100 to 800 ms. */
const DRAWER_PULSE = /^101401000[1-8]$/;

/**
 * A printer's receive buffer, as Epson's ESC/POS reference describes it. Real-time commands act as
 * they arrive, even inside a bitmap. All else waits there, across connections, until it can print.
 */
export class Receiver {
  coverOpen = false;
  /** How many real-time commands it has seen. */
  realTimeCommands = 0;
  drawerOpenings = 0;
  private waiting: Buffer = Buffer.alloc(0);
  /** The last bytes before these, since a command may be split between packets. */
  private recent = Buffer.alloc(CLEAR_BUFFERS.length);

  constructor(private readonly roll: Roll) {}

  /** Gives the printer's answers. */
  receive(bytes: Buffer): Buffer {
    const answers: number[] = [];
    const seen = Buffer.concat([this.recent, bytes]);
    let taken = this.recent.length;
    for (let end = taken + 1; end <= seen.length; end++) {
      const isRealTime =
        seen[end - 3] === 0x10 && [0x04, 0x05, 0x14].includes(seen.readUInt8(end - 2));
      if (isRealTime) this.realTimeCommands += 1;
      if (isRealTime && seen[end - 2] === 0x04) {
        this.print(seen.subarray(taken, end));
        taken = end;
        answers.push(...this.status(seen.readUInt8(end - 1)));
      } else if (CLEAR_BUFFERS.compare(seen, end - CLEAR_BUFFERS.length, end) === 0) {
        this.clear();
        taken = end;
        answers.push(...CLEARED);
      } else if (seen[end - 5] === 0x10 && DRAWER_PULSE.test(seen.toString('hex', end - 5, end))) {
        this.drawerOpenings += 1;
      }
    }
    this.print(seen.subarray(taken));
    this.recent = seen.subarray(-CLEAR_BUFFERS.length);
    return Buffer.from(answers);
  }

  /** Prints what is waiting, as far as it can. */
  print(more: Buffer = Buffer.alloc(0)): void {
    this.waiting = Buffer.concat([this.waiting, more]);
    if (this.coverOpen) return;
    this.waiting = interpret(this.waiting, this.roll, () => (this.drawerOpenings += 1));
  }

  clear(): void {
    this.waiting = Buffer.alloc(0);
  }

  /** The answer to DLE EOT n: the printer, why it is offline, its errors, or its paper sensors. */
  private status(n: number): number[] {
    const noPaper = this.roll.dotsLeft <= 0;
    const bits = [
      noPaper || this.coverOpen ? 0x08 : 0,
      (noPaper ? 0x20 : 0) | (this.coverOpen ? 0x04 : 0),
      0,
      noPaper ? 0x6c : 0,
    ][n - 1];
    return bits === undefined ? [] : [FIXED_BITS | bits];
  }
}
