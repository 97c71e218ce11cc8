import { later, MINUTE } from '@einvoice/core/time';
import { useHealth } from '../../queries/health';

const RECENT_MS = 10 * MINUTE;

/** A refund since this time may be the user's own, from before the app was closed without an answer. */
export const useRecentFrom = (): string => later(useHealth().serverTime, -RECENT_MS).toISOString();
