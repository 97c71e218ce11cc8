import type { Clock } from '../../context';
import { openDatabase } from '../../db/database';
import type { Settings } from '../../settings';
import { openStore } from '../../store/store';
import { checkBooks, checkTracks } from './books';
import { checkBuyerPages, checkMemberCarrier } from './buyers';
import { checkCaddy } from './caddy';
import { checkClock, checkDatabase } from './database';
import { checkEcpay } from './ecpay';
import { fault, ok, warning, type Check, type Finding } from './finding';
import { checkOwnFolders, checkTurnkeyFolder } from './folders';
import { checkFurtherSellers, checkStoredSecrets } from './sellers';
import { checkCodeCheck, checkMail, checkPrinters, checkTurnkeyDatabase } from './services';

const checkSettings: Check = async function* ({ settings: { seller, platform, taxRegistration } }) {
  yield ok(`${seller.name} (${seller.taxId}), on the ${platform} platform.`);
  if (!taxRegistration && platform === 'production') {
    yield warning('The filing file needs your 稅籍編號.', 'Set SELLER_TAX_REGISTRATION.');
  }
};

/** What each check finds, by topic. */
export async function examine(
  settings: Settings,
  clock: Clock,
  env: NodeJS.ProcessEnv = {},
): Promise<Record<string, Finding[]>> {
  const database = openDatabase(settings.databaseUrl);
  // One check that breaks off must not hide what the others find.
  const run = (check: Check): Promise<Finding[]> =>
    Array.fromAsync(check({ settings, clock, env, database, store: openStore(database) })).catch(
      (error: Error) => [fault(error.message)],
    );
  try {
    const ofDatabase = await run(checkDatabase);
    const usable = ofDatabase.every(({ verdict }) => verdict !== 'fault');
    return {
      Settings: await run(checkSettings),
      Database: ofDatabase,
      ...(usable && {
        Clock: await run(checkClock),
        'Stored secrets': await run(checkStoredSecrets),
        Sellers: await run(checkFurtherSellers),
        Tracks: await run(checkTracks),
        Books: await run(checkBooks),
        "ECPay's interface": await run(checkEcpay),
      }),
      'Own folders': await run(checkOwnFolders),
      "Turnkey's folder": await run(checkTurnkeyFolder),
      "Turnkey's database": await run(checkTurnkeyDatabase),
      Mail: await run(checkMail),
      "Buyers' pages": await run(checkBuyerPages),
      Caddy: await run(checkCaddy),
      'Member carrier': await run(checkMemberCarrier),
      'Code check': await run(checkCodeCheck),
      Printers: await run(checkPrinters),
    };
  } finally {
    await database.close();
  }
}
