import type { SellerOverview } from '@einvoice/core/api/seller';
import { addPeriods, periodOf } from '@einvoice/core/period';
import { listAlerts } from '../alerts/alerts';
import type { Context } from '../context';
import { periodReport } from '../periods/report';
import { takingsOf } from '../takings/takings';
import { numbersLeft } from '../tracks/numbering';

export async function overviewOf(context: Context): Promise<SellerOverview> {
  const { taxId, name, retiredAt } = context.seller;
  const period = periodOf(context.clock());
  const { count, totalAmount, netAmount } = await takingsOf(context);
  const alerts = await listAlerts(context);
  const critical = alerts.filter(({ severity }) => severity === 'critical').length;
  const { sales } = await periodReport(context, period);
  const last = await periodReport(context, addPeriods(period, -1));
  const { closedAt, accountedFor, filedAt } = last;
  const traded = last.tracks.length > 0 || last.allowances.count > 0;
  return {
    taxId,
    name,
    retiredAt,
    today: { count, totalAmount, netAmount },
    alerts: { critical, warning: alerts.length - critical },
    numbersLeft: await numbersLeft(context, period),
    current: { period, count: sales.count, totalAmount: sales.totalAmount },
    previous: traded ? { period: last.period, closedAt, accountedFor, filedAt } : null,
  };
}
