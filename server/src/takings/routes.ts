import { periodOf } from '@einvoice/core/period';
import type { SectionRoutes } from '../http/route';
import { date, period } from '../http/shapes';
import { takingsOf } from './takings';

export const takingsRoutes: SectionRoutes<'Takings'> = {
  getTakings: {
    summary: "Get a day's close, in all and by till",
    query: { date },
    handle: (context, { query }) => takingsOf(context, query.date),
  },

  listTills: {
    summary: 'List the tills that sold in a period',
    query: { period },
    async handle({ store, clock }, { query }) {
      const names = await store.takings.tillsIn(query.period ?? periodOf(clock()));
      return { items: names.map((name) => ({ name })), nextCursor: null };
    },
  },
};
