import { faultOf } from './fault';
import type { ResultFile } from './folders';
import type { Installation } from './installation';
import { Ledger } from './ledger';
import { winnerFiles, type Win } from './lottery';
import { strike, type PlannedFault } from './planned-faults';
import { store } from './platform';
import type { Batch } from './records';
import { allocationFile, processResult, summaryResults } from './results';
import type { Allocation, Delivery } from './results';
import { dayOf } from './time';
import type { Shipment, SoundParcel } from './upload';

/** Turnkey's download task: it brings back what the platform has to say. */
export class Download {
  readonly ledger = new Ledger();
  readonly rejections: PlannedFault[] = [];
  namesInvoices = true;
  namesParties = true;
  private readonly answered: Batch[] = [];
  private readonly unsummarisedDays = new Set<string>();

  constructor(private readonly site: Installation) {}

  /** A shipment leaves the queue only once it is reported, so a failed write is tried again. */
  async answer(queue: Shipment[]): Promise<void> {
    for (const { batch, parcels } of [...queue]) {
      for (const parcel of parcels) if (parcel.entry.verdict === 'waiting') this.judge(parcel);
      this.deliverResult(processResult(this.delivery(batch.sender), batch, this.namesInvoices));
      await this.site.tables?.answered(batch, parcels);
      this.answered.push(batch);
      this.unsummarisedDays.add(dayOf(batch.stamp));
      queue.shift();
    }
  }

  /** Sending days, `yyyyMMdd`, with verdicts that no summary has listed yet. */
  daysToSummarise(): string[] {
    return [...this.unsummarisedDays];
  }

  summarise(day: string): void {
    const batches = this.answered.filter(({ stamp }) => dayOf(stamp) === day);
    for (const sender of new Set(this.site.senders.values())) {
      const sent = batches.filter((batch) => batch.sender === sender);
      for (const file of summaryResults(this.delivery(sender), day, sent)) this.deliverResult(file);
    }
    this.unsummarisedDays.delete(day);
  }

  allocate(ranges: Allocation[]): void {
    this.site.folders.unpack(allocationFile(this.delivery(), ranges));
  }

  draw(wins: Win[]): string[] {
    const files = winnerFiles(this.ledger, this.delivery(), wins);
    for (const file of files) this.site.folders.unpack(file);
    return files.map(({ text }) => text);
  }

  private judge({ message, entry }: SoundParcel): void {
    try {
      strike(this.rejections, message);
      store(this.ledger, message, this.site.clock());
      entry.verdict = 'accepted';
    } catch (error) {
      entry.fault = faultOf(error);
      entry.verdict = 'rejected';
    }
  }

  private deliverResult({ path, text }: ResultFile): void {
    const unnamed = (): string => text.replace(/<PartyId>\d*<\/PartyId>/g, '<PartyId/>');
    this.site.folders.unpack({ path, text: this.namesParties ? text : unnamed() });
  }

  private delivery(sellerTaxId = this.site.sellerTaxId): Delivery {
    return { sellerTaxId, stamp: this.site.stamp() };
  }
}
