import { CUTTER_DISTANCE, type Roll } from './roll';

interface Mechanism {
  /** Null when the paper has run out. */
  roll: Roll | null;
  answer(status: number): void;
}

interface Command {
  /** With its parameters, but without the data that they announce. */
  length: number;
  dataLength?(bytes: Buffer): number;
  run(bytes: Buffer, mechanism: Mechanism): void;
}

const STATUS_READY = 0x12;
const STATUS_OFFLINE = 0x1a;

function setLeftMargin({ roll }: Mechanism, dots: number): void {
  if (roll) roll.leftMargin = dots;
}

/** By their opening bytes, in hex. */
const COMMANDS: Record<string, Command> = {
  '1b40': { length: 2, run: (_, mechanism) => setLeftMargin(mechanism, 0) },
  '1d4c': { length: 4, run: (bytes, mechanism) => setLeftMargin(mechanism, bytes.readUInt16LE(2)) },
  '100401': {
    length: 3,
    run: (_, { roll, answer }) => answer(roll ? STATUS_READY : STATUS_OFFLINE),
  },
  '1d763000': {
    length: 8,
    dataLength: (bytes) => bytes.readUInt16LE(4) * bytes.readUInt16LE(6),
    run(bytes, { roll }) {
      const rowBytes = bytes.readUInt16LE(4);
      for (let at = 8; at < bytes.length; at += rowBytes) {
        roll?.print(bytes.subarray(at, at + rowBytes));
      }
    },
  },
  '1d5642': {
    length: 4,
    run(bytes, { roll }) {
      roll?.feed(CUTTER_DISTANCE + bytes.readUInt8(3));
      roll?.cut();
    },
  },
};

/** Runs the whole commands in `bytes`, and gives back the start of an unfinished one. */
export function interpret(bytes: Buffer, mechanism: Mechanism): Buffer {
  while (bytes.length > 0) {
    const opening = bytes.toString('hex', 0, 4);
    const [, command] =
      Object.entries(COMMANDS).find(
        ([hex]) => opening.startsWith(hex) || hex.startsWith(opening),
      ) ?? [];
    if (!command) throw new Error(`The stand-in printer knows no command ${opening}`);
    if (bytes.length < command.length) break;
    const length = command.length + (command.dataLength?.(bytes) ?? 0);
    if (bytes.length < length) break;
    command.run(bytes.subarray(0, length), mechanism);
    bytes = bytes.subarray(length);
  }
  return bytes;
}
