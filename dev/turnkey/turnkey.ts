import { DAY, HOUR, later, taiwanDate } from '@einvoice/core/time';
import { Download } from './download';
import { install, type Installation, type TurnkeyOptions } from './installation';
import type { Ledger } from './ledger';
import type { Win } from './lottery';
import type { PlannedFault } from './planned-faults';
import type { LogEntry } from './records';
import type { Allocation } from './results';
import { compactDate } from './time';
import { Upload } from './upload';

const BACKUP_DAYS = 30;

export const createTurnkey = async (options: TurnkeyOptions): Promise<Turnkey> =>
  new Turnkey(await install(options));

/** Stands in for Turnkey and the platform behind it. The server meets it only in files and rows. */
export class Turnkey {
  paused = false;
  holdingVerdicts = false;
  private readonly upload: Upload;
  private readonly download: Download;
  private work: Promise<unknown> = Promise.resolve();
  private timer?: NodeJS.Timeout;

  constructor(private readonly site: Installation) {
    this.upload = new Upload(site);
    this.download = new Download(site);
  }

  /** What the platform has stored. */
  get ledger(): Ledger {
    return this.download.ledger;
  }

  /** Every file collected, in order. */
  get log(): readonly LogEntry[] {
    return this.upload.log;
  }

  /** Refusals and rejections that have yet to strike. */
  get plannedFaults(): PlannedFault[] {
    return [...this.upload.refusals, ...this.download.rejections];
  }

  /** One pass of every task. It does nothing while Turnkey is paused or its folder is gone. */
  run(): Promise<void> {
    return this.oneAtATime(async () => {
      if (this.paused || !this.site.folders.exist()) return;
      await this.answer();
      await this.upload.run(() => this.answer());
      this.summariseLastNight();
      await this.site.folders.deleteBackups(this.dayBefore(BACKUP_DAYS * DAY));
    });
  }

  start(everyMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      void this.run()
        .catch((error) => console.error('The stand-in Turnkey failed:', error))
        .then(() => this.timer?.refresh());
    }, everyMs);
  }

  /** Resolves when the pass under way has ended. */
  async pause(): Promise<void> {
    this.paused = true;
    await this.work;
  }

  resume(): void {
    this.paused = false;
  }

  /** The platform rejects a message. */
  rejectNext(fault: PlannedFault): void {
    this.download.rejections.push(fault);
  }

  /** Turnkey moves a file to ERR. The reason shows only in its database. */
  refuseNext(fault: PlannedFault): void {
    this.upload.refusals.push(fault);
  }

  /** Files are still collected and sent, but the platform judges none. */
  holdVerdicts(): void {
    this.holdingVerdicts = true;
  }

  releaseVerdicts(): Promise<void> {
    this.holdingVerdicts = false;
    return this.oneAtATime(() => this.answer());
  }

  /** Whether a ProcessResult names each accepted invoice, or is a bare success. */
  nameInvoices(on: boolean): void {
    this.download.namesInvoices = on;
  }

  /** Whether a result says who sent its batch. */
  nameParties(on: boolean): void {
    this.download.namesParties = on;
  }

  /** Stops refusing a seller's files. They go in its own batches, or in those of `under`. */
  addSender(sellerTaxId: string, { under = sellerTaxId } = {}): void {
    this.site.senders.set(sellerTaxId, under);
  }

  /** As if every seller had been set up as a sender of its own. */
  takeAnySender(): void {
    this.site.addsSenders = true;
  }

  /** Reads what is in SRC and leaves it there. The next pass sends it, withdrawn or not. */
  readAhead(): void {
    this.upload.readAhead();
  }

  /** Writes the SummaryResult of a sending day, `YYYY-MM-DD`, or of every day that lacks one. */
  summarise(date?: string): void {
    const days = date ? [compactDate(date)] : this.download.daysToSummarise();
    for (const day of days) this.download.summarise(day);
  }

  /** Delivers number ranges in an E0501 file. */
  allocate(ranges: Allocation[]): void {
    this.download.allocate(ranges);
  }

  /** Lets invoices that the platform has stored win now. Delivers E0504 files, and gives their XML. */
  draw(wins: Win[]): string[] {
    return this.download.draw(wins);
  }

  /** Empties UpCast's BAK folders now. Left alone, they keep 30 days. */
  cleanUp(): Promise<void> {
    return this.oneAtATime(() => this.site.folders.deleteBackups(this.dayBefore(0)));
  }

  async close(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    await this.pause();
    await this.site.tables?.close();
  }

  private async answer(): Promise<void> {
    if (!this.holdingVerdicts) await this.download.answer(this.upload.unanswered);
  }

  /** A day's summary comes at 01:00 on the next. */
  private summariseLastNight(): void {
    const lastDue = this.dayBefore(DAY + HOUR);
    const due = this.download.daysToSummarise().filter((day) => day <= lastDue);
    for (const day of due) this.download.summarise(day);
  }

  private dayBefore(milliseconds: number): string {
    return compactDate(taiwanDate(later(this.site.clock(), -milliseconds)));
  }

  private oneAtATime(task: () => Promise<void>): Promise<void> {
    const done = this.work.then(task);
    this.work = done.catch(() => undefined);
    return done;
  }
}
