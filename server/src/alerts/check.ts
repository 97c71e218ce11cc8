import type { AlertFacts } from '@einvoice/core/alerts/describe';
import type { Context } from '../context';

/** Looks at the present state, so that what it finds clears by itself. Core puts it into words. */
export type AlertCheck = (context: Context) => Promise<AlertFacts[]>;
