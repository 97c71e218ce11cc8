import { addPeriods, periodOf } from '@einvoice/core/period';
import { Counter, Gauge, Histogram, Registry } from '@prometheus-io/client';
import { listAlerts } from '../alerts/alerts';
import type { Context } from '../context';
import type { Caller } from '../http/access';
import { numbersLeft } from '../tracks/numbering';
import { summarise } from '../transmission/summary';
import type { Visit } from './request-log';

type Sample = [labels: Record<string, string>, value: number];

interface Metrics {
  read: (context: Context, caller: Caller) => Promise<Registry>;
  count: (visit: Visit) => void;
}

async function messageSamples(context: Context): Promise<Sample[]> {
  const { others: other, ...invoice } = await summarise(context);
  return Object.entries({ invoice, other }).flatMap(([kind, counts]) =>
    Object.entries(counts).map(([state, count]): Sample => [{ kind, state }, count]),
  );
}

const alertSamples = async (context: Context): Promise<Sample[]> =>
  (await listAlerts(context)).map(({ kind, severity }) => [{ kind, severity }, 1]);

async function numberSamples(context: Context): Promise<Sample[]> {
  const current = periodOf(context.clock());
  return [
    [{ period: 'current' }, await numbersLeft(context, current)],
    [{ period: 'next' }, await numbersLeft(context, addPeriods(current, 1))],
  ];
}

// Read from the database at each scrape, so every server tells the same.
const GAUGES = [
  {
    name: 'einvoice_messages',
    help: 'Messages to the platform. Uploaded ones are counted for the current period only.',
    labelNames: ['kind', 'state'],
    read: messageSamples,
  },
  {
    name: 'einvoice_alerts',
    help: 'Alerts that stand now.',
    labelNames: ['kind', 'severity'],
    read: alertSamples,
  },
  {
    name: 'einvoice_numbers_left',
    help: 'Invoice numbers that can still be drawn.',
    labelNames: ['period'],
    read: numberSamples,
  },
];

/** Made for each scrape, since they are the asking key's seller's. */
async function readGauges(context: Context): Promise<Registry> {
  const registry = new Registry();
  for (const { read, ...description } of GAUGES) {
    const gauge = new Gauge({ ...description, registers: [registry] });
    for (const [labels, value] of await read(context)) gauge.inc(labels, value);
  }
  return registry;
}

export function createMetrics(): Metrics {
  const registers = [new Registry()];
  const requests = new Counter({
    name: 'einvoice_requests_total',
    help: 'Requests since this server started.',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  const durations = new Histogram({
    name: 'einvoice_request_duration_seconds',
    help: 'How long requests took.',
    labelNames: ['method', 'route'],
    registers,
  });
  return {
    async read(context, caller) {
      // The counts of requests are the whole server's, and would show one seller another's trade.
      const seesAll = caller.allSellers || (await context.store.sellers.all()).length === 1;
      return Registry.merge([await readGauges(context), ...(seesAll ? registers : [])]);
    },
    count({ method, route, status, ms }) {
      requests.inc({ method, route, status });
      durations.observe({ method, route }, ms / 1000);
    },
  };
}
