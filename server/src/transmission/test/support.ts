import { mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Alert } from '@einvoice/core/api/alert';
import type { Message, MessageType } from '@einvoice/core/api/message';
import type { TestShop } from '../../../../test/support/shop';

export const CERTIFICATE = { code: 'E0310', reason: '憑證未註冊' };

/** For a test that causes faults, which the server would log. */
export const QUIET = { env: { LOG_LEVEL: 'silent' } };

export const inFolder = (shop: TestShop, ...path: string[]) =>
  join(shop.context.settings.turnkey.dir, ...path);

export const source = (shop: TestShop, type: MessageType = 'F0401') =>
  inFolder(shop, 'UpCast', type.startsWith('E') ? 'B2PMESSAGE' : 'B2SSTORAGE', type, 'SRC');

export const offered = (shop: TestShop, type?: MessageType) => readdirSync(source(shop, type));

/** What Turnkey has collected, in order. */
export const collected = (shop: TestShop) =>
  shop.turnkey.log.map(({ type, verdict }) => `${type} ${verdict}`);

/** Oldest first. */
export const messages = async (shop: TestShop, query = ''): Promise<Message[]> =>
  (await shop.get(`/v1/transmission/messages?${query}`)).items.toReversed();

export const states = async (shop: TestShop) =>
  (await messages(shop)).map(
    ({ type, state, waiting }) => `${type} ${waiting ? 'waiting' : state}`,
  );

export const alertOf = async (shop: TestShop, kind: Alert['kind']): Promise<Alert | undefined> =>
  (await shop.get('/v1/alerts')).items.find((alert: Alert) => alert.kind === kind);

export const voidIt = (shop: TestShop, id: string) =>
  shop.post(`/v1/invoices/${id}/void`, { reason: '打錯了' });

export const annul = (shop: TestShop, id: string) =>
  shop.post(`/v1/invoices/${id}/annul`, { reason: '上傳有誤' });

export const refund = (shop: TestShop, id: string) =>
  shop.post(`/v1/invoices/${id}/allowances`, { items: [{ seq: 1, amount: 21 }] });

/** Acts on the oldest message in that state. */
export async function settle(shop: TestShop, state: string, as: string) {
  const [{ id }] = await messages(shop, `state=${state}`);
  return shop.call('POST', `/v1/transmission/messages/${id}/settle`, { as, note: '查過平台' });
}

export async function transmitTimes(shop: TestShop, times: number) {
  for (let round = 0; round < times; round += 1) await shop.transmit();
}

/** Plays a Turnkey that deletes what it collects, and answers only when the test does. */
export async function takeFiles(shop: TestShop) {
  await shop.scheduler.run();
  const names = offered(shop);
  for (const name of names) rmSync(join(source(shop), name));
  await shop.scheduler.run();
  return names;
}

/** Takes a folder away for as long as `work` runs. */
export async function without(folder: string, work: () => Promise<void>) {
  renameSync(folder, `${folder}.away`);
  await work().finally(() => renameSync(`${folder}.away`, folder));
}

export function put(shop: TestShop, path: string, content: string | Buffer) {
  mkdirSync(dirname(inFolder(shop, path)), { recursive: true });
  writeFileSync(inFolder(shop, path), content);
}

/** Puts a result where Turnkey would, and has the server read it. */
export async function deliver(shop: TestShop, name: string, content: string | Buffer) {
  put(shop, `Unpack/B2BEXCHANGE/BAK/${name}`, content);
  await shop.scheduler.run();
}

export const batchName = (time = '20270115-100500000', type = 'F0401') =>
  `v41-${type}-${time}-${crypto.randomUUID()}`;

export const processResult = (batch: string, code: string, number?: string, date?: string) =>
  `<ProcessResult xmlns="urn:GEINV:ProcessResult:4.1"><MessageInfo><Id>${batch}</Id></MessageInfo>
   <Result><Info><Code>${code}</Code><Description>No. 1 說明</Description>
   ${number ? `<Parameter0>${number}</Parameter0>` : ''}
   ${date ? `<Parameter1>${date}</Parameter1>` : ''}</Info></Result></ProcessResult>`;

const listOf = (name: string, numbers: string[]) =>
  `<${name}><ResultDetailType><Count>${numbers.length}</Count><Invoices>
   ${numbers.map((number) => `<Invoice><ReferenceNumber>${number}</ReferenceNumber></Invoice>`).join('')}
   </Invoices></ResultDetailType></${name}>`;

export const summaryMessage = (batch: string, good: string[], failed: string[] = []) =>
  `<Message><Info><Id>${batch}</Id></Info><ResultType>${listOf('Total', [...good, ...failed])}
   ${listOf('Good', good)}${listOf('Failed', failed)}</ResultType></Message>`;

export const summaryResult = (messages: string) =>
  `<SummaryResult xmlns="urn:GEINV:SummaryResult:4.1"><DetailList>${messages}</DetailList></SummaryResult>`;

/** The platform's answer to another system that sends through the same Turnkey. */
export async function answerFor(shop: TestShop, number: string, code = '00000') {
  const batch = batchName();
  put(shop, `Unpack/${batch}.ProcessResult`, processResult(batch, code, number));
  await shop.scheduler.run();
}
