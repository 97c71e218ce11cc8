import type { Takings } from '@einvoice/core/api/invoice';
import { total } from '@einvoice/core/money';
import type { Context } from '../context';

export async function takingsOf({ store }: Context, date: string): Promise<Takings> {
  const tills = await store.invoiceTallies.takingsOn(date);
  return { date, count: total(tills, 'count'), totalAmount: total(tills, 'totalAmount'), tills };
}
