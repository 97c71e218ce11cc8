import type { Health } from '@einvoice/core/api/health';
import { periodOf } from '@einvoice/core/period';
import type { FastifyInstance } from 'fastify';
import manifest from '../../package.json' with { type: 'json' };
import type { Context } from '../context';

export function healthRoutes(api: FastifyInstance, { settings, clock }: Context): void {
  api.get('/health', {
    config: { role: 'readonly' },
    schema: { summary: 'Describe the server, the seller and the calling key' },
    handler: ({ caller }): Health => ({
      sellerTaxId: settings.seller.taxId,
      sellerName: settings.seller.name,
      version: manifest.version,
      serverTime: clock().toISOString(),
      currentPeriod: periodOf(clock()),
      platform: settings.platform,
      keyName: caller.name,
      role: caller.role,
      features: {
        carrierCombinations: settings.carrierCombinations,
        withdrawal: settings.voidBeforePickup === 'withdraw',
        mail: settings.mail !== null,
        codeCheck: settings.codeCheck !== null,
        turnkeyDatabase: settings.turnkey.databaseUrl !== null,
        printers: settings.printers.map(({ name }) => name),
      },
    }),
  });
}
