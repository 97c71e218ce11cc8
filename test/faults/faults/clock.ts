import { periodEnd, periodOf } from '@einvoice/core/period';
import { HOUR, later, MINUTE } from '@einvoice/core/time';
import { until } from '../waiting';
import { untilSale, type Fault } from './fault';

/** Sales go on, at the time of the last one. */
const slightlyBack: Fault = async (scene) => {
  await untilSale(scene);
  const { total } = scene.staff.newPurchase('till');
  scene.setServersBehind(2 * MINUTE);
  const sold = await untilSale(scene, (sale) => sale.total > total);
  scene.setServersBehind(0);
  return sold;
};

const farBack: Fault = async ({ client, setServersBehind }) => {
  const refusals = () => client.replies.of('409 clock_behind');
  const before = refusals();
  setServersBehind(10 * MINUTE);
  const refused = await until(() => refusals() > before);
  setServersBehind(0);
  return refused;
};

/** The clock runs through midnight by itself, with sales on both sides of it. */
export const periodEnds: Fault = async (scene) => {
  const midnight = periodEnd(periodOf(scene.clock()));
  function soldAfter(time: Date, from = time) {
    scene.setTime(from);
    return untilSale(scene, ({ issuedAt }) => issuedAt >= time.getTime());
  }
  return (
    (await soldAfter(later(midnight, -2 * MINUTE))) &&
    (await soldAfter(midnight, later(midnight, -500))) &&
    soldAfter(later(midnight, HOUR / 2))
  );
};

export const CLOCK_FAULTS: Record<string, Fault> = {
  'clock: set back 2 minutes': slightlyBack,
  'clock: set back 10 minutes': farBack,
};
