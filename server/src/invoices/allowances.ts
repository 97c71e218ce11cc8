import type { Allowance } from '@einvoice/core/api/allowance';
import type { Knex } from 'knex';

export const allowancesOf: (db: Knex, invoiceId: string) => Promise<Allowance[]> = async () => [];
