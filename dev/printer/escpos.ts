import { CUTTER_DISTANCE, type Roll } from './roll';

interface Command {
  /** With its parameters, but without the data that they announce. */
  length: number;
  dataLength?(bytes: Buffer): number;
  run(bytes: Buffer, roll: Roll, openDrawer: () => void): void;
}

/** By their opening bytes, in hex. */
const COMMANDS: Record<string, Command> = {
  '1b40': { length: 2, run: (_, roll) => void (roll.leftMargin = 0) },
  '1d4c': { length: 4, run: (bytes, roll) => void (roll.leftMargin = bytes.readUInt16LE(2)) },
  '1b7000': { length: 5, run: (_bytes, _roll, openDrawer) => openDrawer() },
  // A status request and a real-time pulse were obeyed as they arrived.
  '1004': { length: 3, run: () => {} },
  '101401': { length: 5, run: () => {} },
  '1d763000': {
    length: 8,
    dataLength: (bytes) => bytes.readUInt16LE(4) * bytes.readUInt16LE(6),
    run(bytes, roll) {
      const rowBytes = bytes.readUInt16LE(4);
      for (let at = 8; at < bytes.length; at += rowBytes) {
        roll.print(bytes.subarray(at, at + rowBytes));
      }
    },
  },
  '1d5642': {
    length: 4,
    run(bytes, roll) {
      roll.feed(CUTTER_DISTANCE + bytes.readUInt8(3));
      roll.cut();
    },
  },
};

/** Runs the whole commands in `bytes` while there is paper, and gives back the rest. */
export function interpret(bytes: Buffer, roll: Roll, openDrawer: () => void): Buffer {
  while (bytes.length > 0 && roll.dotsLeft > 0) {
    const opening = bytes.toString('hex', 0, 4);
    const [, command] =
      Object.entries(COMMANDS).find(
        ([hex]) => opening.startsWith(hex) || hex.startsWith(opening),
      ) ?? [];
    if (!command) throw new Error(`The stand-in printer knows no command ${opening}`);
    if (bytes.length < command.length) break;
    const length = command.length + (command.dataLength?.(bytes) ?? 0);
    if (bytes.length < length) break;
    command.run(bytes.subarray(0, length), roll, openDrawer);
    bytes = bytes.subarray(length);
  }
  return bytes;
}
