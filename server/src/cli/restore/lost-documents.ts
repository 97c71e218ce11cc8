import type { MessageType } from '@einvoice/core/api/message';
import { declaredAmounts } from '@einvoice/core/invoices/pricing';
import { periodOfDate } from '@einvoice/core/period';
import { isAboutInvoice, isReport } from '@einvoice/core/transmission/message-kinds';
import type { Store } from '../../store/store';
import { attemptIdIn } from '../../turnkey/folders';
import { Unreadable } from '../../turnkey/inbox/unreadable';
import { readDocument, type FiledDocument, type Sums } from './read-document';
import type { UnknownFile } from './unknown-files';

export type Finding =
  'add' | 'unsent' | 'counted' | 'differs' | 'no_original' | 'damaged' | 'missing';

/** A row of the bookkeeper's spreadsheet. */
export interface LostDocument {
  type: MessageType;
  number: string;
  finding: Finding;
  file?: UnknownFile;
  document?: FiledDocument;
  /** Those of the document that it issues or voids. None if they are unknown, or counted already. */
  sums?: Sums;
}

/** What the figures hold under a number: its amounts, that it is void, or nothing at all. */
type Standing = Sums | 'void' | undefined;

async function standingIn(
  store: Store,
  { type, reference }: UnknownFile,
  date: string,
): Promise<Standing> {
  if (isAboutInvoice(type)) {
    const [found] = await store.invoices.numbered(reference, [periodOfDate(date)]);
    const invoice = found && (await store.invoices.getHead(found.id));
    return invoice && (invoice.status === 'issued' ? declaredAmounts(invoice) : 'void');
  }
  const found = await store.allowances.withNumber(reference);
  return found && (found.status === 'issued' ? store.allowances.get(found.id) : 'void');
}

const SUMS = [
  'taxableAmount',
  'zeroRatedAmount',
  'exemptAmount',
  'taxAmount',
  'totalAmount',
] as const;

function judge({ sums }: FiledDocument, before: Standing): Pick<LostDocument, 'finding' | 'sums'> {
  if (!sums) {
    if (!before) return { finding: 'no_original' };
    return before === 'void' ? { finding: 'counted' } : { finding: 'add', sums: before };
  }
  if (!before || before === 'void') return { finding: 'add', sums };
  const isSame = SUMS.every((name) => sums[name] === before[name]);
  return isSame ? { finding: 'counted' } : { finding: 'differs', sums };
}

function unlessDamaged(error: unknown): undefined {
  if (!(error instanceof Unreadable)) throw error;
}

const wasHanded = ({ fate }: UnknownFile): boolean => fate === 'handed to Turnkey';

/** The files of one invoice or allowance. Each changes what the one before it left. */
async function follow(store: Store, files: UnknownFile[]): Promise<LostDocument[]> {
  const rows: LostDocument[] = [];
  let standing: Standing;
  for (const [at, file] of files.entries()) {
    const { type, reference: number, copy } = file;
    const document = await readDocument(type, copy).catch(unlessDamaged);
    const row = { type, number, file, document };
    const wasSentLater = files.slice(at + 1).some((each) => each.type === type && wasHanded(each));
    if (!document) {
      rows.push({ ...row, finding: 'damaged' });
    } else if (!wasHanded(file) && wasSentLater) {
      // The later file's row has the amounts.
      rows.push({ ...row, finding: 'counted' });
    } else {
      const { finding, sums } = judge(
        document,
        standing ?? (await standingIn(store, file, document.date)),
      );
      rows.push({
        ...row,
        sums,
        finding: finding === 'add' && !wasHanded(file) ? 'unsent' : finding,
      });
      standing = document.sums ?? 'void';
    }
  }
  return rows;
}

/** A file's id begins with the time at which it was made. */
const madeAt = ({ copy }: UnknownFile): string => attemptIdIn(copy) ?? '';

/** A row for each file, and for each of the `untraced` numbers, which have none. */
export async function lostDocuments(
  store: Store,
  files: UnknownFile[],
  untraced: string[],
): Promise<LostDocument[]> {
  const inOrder = files
    .filter(({ type }) => !isReport(type))
    .sort((a, b) => madeAt(a).localeCompare(madeAt(b)));
  const byDocument = Map.groupBy(
    inOrder,
    ({ type, reference }) => `${isAboutInvoice(type)} ${reference}`,
  );
  const rows = await Array.fromAsync(byDocument.values(), (its) => follow(store, its));
  const missing = untraced.map((number): LostDocument => ({
    type: 'F0401',
    number,
    finding: 'missing',
  }));
  return [...rows.flat(), ...missing];
}

/** The periods whose figures lack any of these. A void counts in the period of what it voids. */
export const periodsLacking = (rows: LostDocument[]): string[] => [
  ...new Set(
    rows.flatMap(({ finding, document }) =>
      document && finding !== 'counted' ? periodOfDate(document.date) : [],
    ),
  ),
];
