import { Folders } from './folders';
import { openTables, type Tables } from './tables';
import { createStamper } from './time';

export interface TurnkeyOptions {
  dir: string;
  sellerTaxId: string;
  clock: () => Date;
  /** A PostgreSQL database in which to keep Turnkey's tables. */
  databaseUrl?: string;
}

/** What Turnkey's tasks share. */
export interface Installation {
  sellerTaxId: string;
  /** By a seller's tax ID: the party under which its messages go. Any other seller's are refused. */
  senders: Map<string, string>;
  addsSenders: boolean;
  clock: () => Date;
  stamp: () => string;
  folders: Folders;
  tables: Tables | null;
}

export async function install(options: TurnkeyOptions): Promise<Installation> {
  const { dir, sellerTaxId, clock, databaseUrl } = options;
  const stamp = createStamper(clock);
  const folders = new Folders(dir);
  const tables = databaseUrl ? await openTables(databaseUrl, sellerTaxId, stamp) : null;
  const senders = new Map([[sellerTaxId, sellerTaxId]]);
  return { sellerTaxId, senders, addsSenders: false, clock, stamp, folders, tables };
}
