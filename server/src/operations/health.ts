import { periodOf } from '@einvoice/core/period';
import manifest from '../../package.json' with { type: 'json' };
import type { Routes } from '../http/route';

export const healthRoutes: Routes<'getHealth'> = {
  getHealth: {
    summary: 'Describe the server, the seller and the calling key',
    handle: ({ seller, settings, clock }, { caller }) => ({
      sellerTaxId: seller.taxId,
      sellerName: seller.name,
      version: manifest.version,
      serverTime: clock().toISOString(),
      currentPeriod: periodOf(clock()),
      platform: settings.platform,
      keyName: caller.name,
      role: caller.role,
      features: {
        carrierCombinations: settings.carrierCombinations,
        withdrawal: settings.voidBeforePickup === 'withdraw',
        voidUntil: settings.voidUntil,
        mail: settings.mail !== null,
        codeCheck: settings.codeCheck !== null,
        turnkeyDatabase: settings.turnkey.databaseUrl !== null,
        printers: settings.printers.map(({ name }) => name),
      },
    }),
  },
};
