import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { MESSAGE_TYPES, type MessageType } from '@einvoice/core/api/message';
import { demand, faultOf } from './fault';
import type { Installation } from './installation';
import { readMessage, type Message } from './messages';
import { strike, type PlannedFault } from './planned-faults';
import { chunks, type Batch, type LogEntry, type Parcel } from './records';

const BATCH_SIZE = 1000;

export interface SoundParcel extends Parcel {
  message: Message;
}

/** A batch on its way to the platform. */
export interface Shipment {
  batch: Batch;
  parcels: SoundParcel[];
}

const isSound = (parcel: Parcel): parcel is SoundParcel => !parcel.entry.fault;

/** Turnkey's upload task: it collects files from SRC, checks them and sends them in batches. */
export class Upload {
  readonly log: LogEntry[] = [];
  readonly refusals: PlannedFault[] = [];
  readonly unanswered: Shipment[] = [];
  private readonly alreadyRead = new Map<MessageType, Map<string, Buffer | undefined>>();

  constructor(private readonly site: Installation) {}

  readAhead(): void {
    const { folders } = this.site;
    for (const type of MESSAGE_TYPES) {
      const read = this.alreadyRead.get(type) ?? new Map<string, Buffer | undefined>();
      for (const file of folders.offered(type)) read.set(file, folders.read(type, file));
      this.alreadyRead.set(type, read);
    }
  }

  async run(afterBatch: () => Promise<void>): Promise<void> {
    const { folders } = this.site;
    // Turnkey promises no order between types. Voids go first here, so one offered too soon fails.
    for (const type of MESSAGE_TYPES.toReversed()) {
      const read = this.alreadyRead.get(type);
      this.alreadyRead.delete(type);
      const offered = new Set([...(read?.keys() ?? []), ...folders.offered(type)]);
      for (const files of chunks([...offered], BATCH_SIZE)) {
        const parcels: Parcel[] = [];
        for (const file of files) {
          const bytes = read?.get(file) ?? folders.read(type, file);
          const serial = this.log.length + parcels.length + 1;
          if (bytes) parcels.push({ serial, ...this.inspect(type, file, bytes) });
        }
        await this.dispatch(type, parcels);
        await afterBatch();
        // A server in the same process gets its turn between batches.
        await setImmediate();
      }
    }
  }

  private inspect(type: MessageType, file: string, bytes: Buffer): Omit<Parcel, 'serial'> {
    let message = null;
    let fault = null;
    try {
      message = readMessage(type, bytes);
      const { senders, addsSenders } = this.site;
      if (addsSenders) senders.set(message.sellerId, message.sellerId);
      demand(senders.has(message.sellerId), '-003', '找不到送方繞送代碼');
      strike(this.refusals, message);
    } catch (error) {
      fault = faultOf(error);
    }
    const reference = message?.reference ?? null;
    const date = message && 'date' in message ? message.date : null;
    return {
      path: this.site.folders.source(type, file),
      message,
      entry: { file, type, reference, date, verdict: fault ? 'refused' : 'waiting', fault },
    };
  }

  private async dispatch(type: MessageType, all: Parcel[]): Promise<void> {
    const { folders, tables, senders } = this.site;
    const stamp = this.site.stamp();
    const senderOf = ({ message }: SoundParcel): string => senders.get(message.sellerId) ?? '';

    for (const [place, some] of Map.groupBy(all, (one) => (isSound(one) ? 'BAK' : 'ERR'))) {
      const files = some.map(({ entry }) => entry.file);
      folders.putAway(type, files, place, stamp);
    }
    this.log.push(...all.map(({ entry }) => entry));
    for (const [sender, parcels] of Map.groupBy(all.filter(isSound), senderOf)) {
      const entries = parcels.map(({ entry }) => entry);
      const batch = { uuid: randomUUID(), type, sender, stamp, entries };
      this.unanswered.push({ batch, parcels });
      await tables?.sent(batch, parcels);
    }
    for (const parcel of all) {
      if (parcel.entry.fault) await tables?.refused(parcel, parcel.entry.fault);
    }
  }
}
