import type { Finding, Topic } from '@einvoice/core/api/setup';
import { TOPICS } from '@einvoice/core/doctor/topics';
import type { Clock } from '../context';
import { openDatabase } from '../db/database';
import { createPrinterQueue } from '../proofs/printer-queue';
import type { Settings } from '../settings';
import { openStore } from '../store/store';
import { checkBooks, checkTracks } from './books';
import { checkBuyerPages, checkMemberCarrier } from './buyers';
import { checkCaddy } from './caddy';
import { findingsOf, type Check } from './check';
import { checkClock, checkDatabase } from './database';
import { checkEcpay } from './ecpay';
import { checkOwnFolders, checkTurnkeyFolder } from './folders';
import { checkFirstSeller, checkFurtherSellers, checkStoredSecrets } from './sellers';
import { checkCodeCheck, checkMail, checkPrinters, checkTurnkeyDatabase } from './services';

interface Examination {
  check: Check;
  /** It tells of one seller, and of nothing that sellers share. */
  ofSeller?: true;
  needsDatabase?: true;
  /** It reads every invoice, so only the command runs it. */
  slow?: true;
}

/** In the order of the report. */
export const EXAMINATIONS = Object.entries({
  settings: { check: checkFirstSeller, ofSeller: true },
  database: { check: checkDatabase },
  clock: { check: checkClock, needsDatabase: true },
  stored_secrets: { check: checkStoredSecrets, needsDatabase: true },
  sellers: { check: checkFurtherSellers, ofSeller: true, needsDatabase: true },
  tracks: { check: checkTracks, ofSeller: true, needsDatabase: true },
  books: { check: checkBooks, ofSeller: true, needsDatabase: true, slow: true },
  ecpay: { check: checkEcpay, ofSeller: true, needsDatabase: true },
  own_folders: { check: checkOwnFolders },
  turnkey_folder: { check: checkTurnkeyFolder },
  turnkey_database: { check: checkTurnkeyDatabase },
  mail: { check: checkMail },
  buyer_pages: { check: checkBuyerPages },
  caddy: { check: checkCaddy },
  member_carrier: { check: checkMemberCarrier, ofSeller: true },
  code_check: { check: checkCodeCheck },
  printers: { check: checkPrinters, ofSeller: true },
} satisfies Record<Topic, Examination>) as [Topic, Examination][];

/** What each check finds about the server and all its sellers, by the topic's English name. */
export async function examine(
  settings: Settings,
  clock: Clock,
): Promise<Record<string, Finding[]>> {
  const database = openDatabase(settings.databaseUrl);
  const [store, printerQueue] = [openStore(database), createPrinterQueue()];
  const subject = { settings, environment: settings, clock, database, store, printerQueue };
  const report: Record<string, Finding[]> = {};
  try {
    for (const [topic, { check, needsDatabase }] of EXAMINATIONS) {
      const unusable = report[TOPICS.database.en]?.some(({ verdict }) => verdict === 'fault');
      if (needsDatabase && unusable) continue;
      report[TOPICS[topic].en] = await findingsOf(check(subject));
    }
    return report;
  } finally {
    await database.close();
  }
}
