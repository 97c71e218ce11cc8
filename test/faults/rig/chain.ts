import { openReceivers } from '../receivers/receivers';
import { openRig } from './rig';
import { keepTurnkeyRunning } from './turnkey-pace';

export const SERVERS = 3;

const BRANCHES = [
  { taxId: '04595257', name: '範例分店' },
  { taxId: '22099131', name: '範例二店' },
].map((branch) => ({
  ...branch,
  address: '高雄市範例路2號',
  qrAesKey: 'FFEEDDCCBBAA99887766554433221100',
  headTaxId: '12345675',
}));

/** The rig of a fault run: a head office and two branches, with mail, webhooks and Turnkey's database. */
export async function openChain() {
  await using parts = new AsyncDisposableStack();
  const receivers = parts.use(await openReceivers());
  const rig = parts.use(
    await openRig(SERVERS, { env: receivers.env, branches: BRANCHES, turnkeyDatabase: true }),
  );
  // A real Turnkey may send a branch's messages in either way.
  const [head, one, other] = rig.sellers;
  rig.turnkey.addSender(one.taxId);
  rig.turnkey.addSender(other.taxId, { under: head.taxId });
  parts.use(keepTurnkeyRunning(rig));

  const opened = parts.move();
  return { ...rig, receivers, [Symbol.asyncDispose]: () => opened.disposeAsync() };
}

export type Chain = Awaited<ReturnType<typeof openChain>>;
