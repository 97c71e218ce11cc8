import type { Seller } from '@einvoice/core/api/terms';
import type { Fact } from './facts';

export type Block =
  | { kind: 'words' | 'small' | 'warn' | 'bad'; lines: string[] }
  | { kind: 'facts' | 'lines' | 'totals'; facts: Fact[] }
  | { kind: 'link'; label: string; url: string };

/** What a mail says. Its text part and its HTML part are both made from this. */
export interface MailContent {
  seller: Seller;
  title: string;
  /** Follows the seller's name. */
  subject: string;
  blocks: Block[];
  isTest?: boolean;
}

/** What does not apply is left out. */
type Optional<Part> = Part | '' | false | null | undefined;

const given = <Part>(parts: Optional<Part>[]): Part[] => parts.filter(Boolean) as Part[];

export const blocks = (...all: Optional<Block>[]): Block[] => given(all);

export function paragraph(
  kind: 'words' | 'small' | 'warn' | 'bad',
  ...all: Optional<string>[]
): Block | null {
  const lines = given(all);
  return lines.length > 0 ? { kind, lines } : null;
}

export const table = (kind: 'facts' | 'lines' | 'totals', facts: Fact[]): Block | null =>
  facts.length > 0 ? { kind, facts } : null;

export const link = (label: string, url: string | undefined): Block | null =>
  url ? { kind: 'link', label, url } : null;

const TEST_MARK = paragraph('warn', '這封信來自測試環境，所列發票不具效力，不得兌獎或報帳。');

export const bodyOf = (content: MailContent): Block[] =>
  blocks(content.isTest && TEST_MARK, ...content.blocks);

export const signatureOf = ({ name, taxId, address }: Seller): string[] => [
  name,
  `統一編號：${taxId}`,
  address,
];

export const subjectOf = ({ isTest, seller, subject }: MailContent): string =>
  `${isTest ? '【測試】' : ''}${seller.name} ${subject}`;

export const factLine = ([label, value]: Fact): string => `${label}：${value}`;

function linesOf(block: Block): string[] {
  // On a line of its own, or a mail program may take the next words for a part of the address.
  if (block.kind === 'link') return [`${block.label}：`, block.url];
  return 'facts' in block ? block.facts.map(factLine) : block.lines;
}

export const textPart = (content: MailContent): string =>
  [...bodyOf(content).map(linesOf), signatureOf(content.seller)]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
