import type { Features } from '@einvoice/core/api/health';
import type { Settings } from './settings';

/** What the settings turn on, as core's rules and the app know it. */
export const featuresOf = (settings: Settings): Features => ({
  carrierCombinations: settings.carrierCombinations,
  memberCarrier: settings.memberCarrierType !== null,
  buyerPages: settings.publicUrl !== null,
  withdrawal: settings.voidBeforePickup === 'withdraw',
  voidUntil: settings.voidUntil,
  mail: settings.mail !== null,
  codeCheck: settings.codeCheck !== null,
  turnkeyDatabase: settings.turnkey.databaseUrl !== null,
  printers: settings.printers.map(({ name }) => name),
});
