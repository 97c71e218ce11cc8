import { html, type Html } from '../html/html';
import type { Fact } from './facts';
import { bodyOf, signatureOf, type Block, type MailContent } from './content';

// A thermal slip, with the values in LOOK.md. Gmail may drop a style sheet, and Outlook lays out
// only tables, so every part is a table cell that carries its own style.

const [GROUND, PAPER, INK, FADED, RULE] = ['#ecedee', '#ffffff', '#141618', '#565c62', '#c4c8cc'];
const TEXT = `font-family:PingFang TC,Noto Sans CJK TC,Microsoft JhengHei,sans-serif;font-size:16px;line-height:1.6;color:${INK};word-break:break-word`;
const FIGURE = 'padding:8px 0 8px 16px;text-align:right;font-family:Menlo,Consolas,monospace';
const DASHED = `border-top:1px dashed ${RULE}`;
const SOLID = `2px solid ${INK}`;

const STYLES = {
  ground: `margin:0;background:${GROUND}`,
  header: `padding:16px;text-align:center;background:${PAPER};border-bottom:${SOLID}`,
  body: `padding:16px 16px 0;background:${PAPER}`,
  footer: `padding:16px 16px 32px;text-align:center;font-size:13px;color:${FADED}`,
  words: '',
  small: `font-size:13px;color:${FADED}`,
  warn: 'padding:12px 16px;font-weight:bold;color:#7d4b00;background:#fdf1d6',
  bad: 'padding:12px 16px;font-weight:bold;color:#b01e19;background:#fce9e7',
  button: `text-align:center;background:${INK};border-radius:2px;mso-padding-alt:13px`,
  link: `display:block;padding:13px;font-weight:bold;color:${PAPER};text-decoration:none`,
};

/** A label's style and its value's. */
const CELLS = {
  facts: [`color:${FADED};white-space:nowrap`, ''],
  lines: ['', 'white-space:nowrap'],
  total: ['font-weight:bold;white-space:nowrap', 'font-weight:bold;font-size:28px'],
};

// prettier-ignore
const grid = (rows: Html | Html[]): Html =>
  html`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${TEXT}">${rows}</table>`;

// prettier-ignore
const row = (style: string, content: Html | Html[]): Html =>
  html`<tr><td style="${style}">${content}</td></tr>\n`;

const withBreaks = (lines: string[]): Html[] =>
  lines
    .flatMap((line) => line.split('\n'))
    .map((line, at) => html`${at > 0 && html`<br />`}${line}`);

function factRows(kind: 'facts' | 'lines' | 'totals', facts: Fact[]): Html[] {
  const firstRule = kind === 'totals' ? `border-top:${SOLID}` : DASHED;
  return facts.map(([label, value], at) => {
    const lastOfTotals = at === facts.length - 1 ? 'total' : 'facts';
    const [left, right] = CELLS[kind === 'totals' ? lastOfTotals : kind];
    const cell = `${at === 0 ? firstRule : DASHED};vertical-align:baseline`;
    // prettier-ignore
    return html`<tr><td style="${cell};padding:8px 0;${left}">${label}</td><td style="${cell};${FIGURE};${right}">${value}</td></tr>\n`;
  });
}

function rowsOf(block: Block): Html | Html[] {
  if ('facts' in block) return factRows(block.kind, block.facts);
  if ('lines' in block) return row(STYLES[block.kind], withBreaks(block.lines));
  return [
    row(STYLES.button, html`<a href="${block.url}" style="${STYLES.link}">${block.label}</a>`),
    // So that a careful reader sees where the button leads.
    row(`padding-top:8px;${STYLES.small}`, html`${block.url}`),
  ];
}

export function htmlPart(content: MailContent): string {
  const { seller, title } = content;
  const body = bodyOf(content).map((block) => row('padding-bottom:16px', grid(rowsOf(block))));
  const slip = grid([
    // prettier-ignore
    row(STYLES.header, html`${seller.name}<h1 style="margin:0;font-size:22px">${title}</h1>`),
    row(STYLES.body, grid(body)),
    row(STYLES.footer, withBreaks(signatureOf(seller))),
  ]);
  // Outlook for Windows knows no greatest width, and reads the table in the comments instead.
  return html`<!doctype html>
    <html lang="zh-Hant-TW">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no, date=no, address=no" />
        <title>${title}</title>
      </head>
      <body style="${STYLES.ground}">
        <!--[if mso]><table role="presentation" width="480" align="center"><tr><td><![endif]-->
        <div style="max-width:480px;margin:0 auto">${slip}</div>
        <!--[if mso]></td></tr></table><![endif]-->
      </body>
    </html>`.markup;
}
