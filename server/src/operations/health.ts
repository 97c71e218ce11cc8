import { periodOf } from '@einvoice/core/period';
import manifest from '../../package.json' with { type: 'json' };
import { featuresOf } from '../features';
import type { Routes } from '../http/route';
import { isChecklistOffered } from '../setup/checklist';

export const healthRoutes: Routes<'getHealth'> = {
  getHealth: {
    summary: 'Describe the server, the seller and the calling key',
    async handle(context, { caller }) {
      const { seller, settings, clock, store } = context;
      return {
        sellerTaxId: seller.taxId,
        sellerName: seller.name,
        sellerRetired: seller.retiredAt !== null || undefined,
        version: manifest.version,
        serverTime: clock().toISOString(),
        currentPeriod: periodOf(clock()),
        platform: settings.platform,
        keyName: caller.name,
        role: caller.role,
        allSellers: caller.allSellers || undefined,
        features: featuresOf(settings),
        inUse: await store.setups.partsInUse(),
        setupOffered: (await isChecklistOffered(context, caller)) || undefined,
      };
    },
  },
};
