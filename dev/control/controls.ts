import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { html, type Html } from '@einvoice/server/html/html';
import { UNKNOWN_CODES, type CodeCheck } from '../code-check';
import type { FrontDoor } from '../front-door';
import type { MailSink, ReceivedMail } from '../mail-sink';
import type { StandInPrinter } from '../printer/printer';
import type { Fault } from '../turnkey/fault';
import type { Turnkey } from '../turnkey/turnkey';
import type { Action } from './actions';

const SLIPS_SHOWN = 6;
const MAILS_SHOWN = 6;

const button = (action: Action, label: string): Html =>
  html`<button formaction="/dev/${action}">${label}</button>`;

const row = (title: string, hint: string, ...content: (Html | null)[]): Html =>
  html`<form method="post" class="row">
    <p class="wide">${title}<small>${hint}</small></p>
    ${content}
  </form>`;

const trouble = (text: string): Html => html`<span class="stamp trouble">${text}</span>`;

const faultForm = (action: Action, label: string, hint: string, example: Fault): Html =>
  html`<form method="post" class="row">
    <label>
      <small>Code</small>
      <input name="code" value="${example.code}" size="5" required />
    </label>
    <label class="wide">
      <small>${hint}</small>
      <input name="reason" value="${example.reason}" required />
    </label>
    ${button(action, label)}
  </form>`;

const OUTSIDE_INVOICE = html`<form method="post" class="row">
  <p class="wide">Another system's invoice<small>The platform needs it for an allowance.</small></p>
  <label>
    <small>Number</small>
    <input name="number" value="ZY20000001" pattern="[A-Z]{2}[0-9]{8}" size="10" required />
  </label>
  <label><small>Date</small><input name="date" type="date" required /></label>
  <label><small>Buyer's tax ID</small><input name="buyerTaxId" size="8" /></label>
  <label
    ><small>Total</small><input name="total" value="840" pattern="[0-9]+" size="6" required
  /></label>
  ${button('add-outside', 'Store')}
</form>`;

export function turnkeyControls({ paused, holdingVerdicts, plannedFaults }: Turnkey): Html {
  const collecting = paused
    ? [trouble('Paused'), button('resume', 'Resume Turnkey')]
    : [button('pause', 'Pause Turnkey')];
  const verdicts = holdingVerdicts
    ? [trouble('Held'), button('release-verdicts', 'Release verdicts')]
    : [button('hold-verdicts', 'Hold verdicts')];
  const planned = plannedFaults.map(({ code, reason }) => trouble(`Next: ${code} ${reason}`));
  const rows = [
    row('Collecting', 'While paused, invoices stay pending.', ...collecting),
    row('Verdicts', 'While held, invoices stay taken.', ...verdicts),
    row('Daily summary', 'Otherwise due at 01:00 in Taiwan.', button('summarise', 'Write summary')),
    faultForm('reject', 'Reject next', "The platform's reason", {
      code: 'E0001',
      reason: '系統錯誤',
    }),
    faultForm('refuse', 'Refuse next', "Turnkey's reason for not sending", {
      code: '7001',
      reason: '欄位格式錯誤',
    }),
  ];
  return html`<section>
    <h2>Turnkey and the platform</h2>
    ${rows}
    <p id="planned" data-live>${planned}</p>
    ${OUTSIDE_INVOICE}
  </section>`;
}

export function networkControls({ nextLoss, offline }: FrontDoor): Html {
  const losses = [button('time-out', 'Time out'), button('cut', 'Cut')];
  const connection = offline
    ? [trouble('Offline'), button('go-online', 'Go online')]
    : [button('go-offline', 'Go offline')];
  const planned = nextLoss && trouble(nextLoss === 'cut' ? 'Will be cut' : 'Will time out');
  return html`<section id="network" data-live>
    <h2>Network</h2>
    ${row('Lose one reply', 'The server acts, and the app never hears.', planned, ...losses)}
    ${row('Connection', 'Between the app and the server.', ...connection)}
  </section>`;
}

export function shopControls(numbersLeft: number): Html {
  const numbers = [button('leave-two-numbers', 'Leave two'), button('add-numbers', 'Add a track')];
  return html`<section id="shop" data-live>
    <h2>Sample shop</h2>
    ${row('Numbers', `${numbersLeft} left in this period.`, ...numbers)}
    ${row('Start over', 'A new database and folder. The key stays.', button('reset', 'Reset'))}
  </section>`;
}

export function printerControls({ mode, slips, drawerOpenings }: StandInPrinter): Html {
  const paper =
    mode === 'on'
      ? [button('remove-paper', 'Remove paper')]
      : [trouble('Out of paper'), button('load-paper', 'Load paper')];
  const pictures = [...slips.keys()]
    .slice(-SLIPS_SHOWN)
    .reverse()
    .map((index) => html`<img src="/dev/slips/${index}" alt="Slip ${index + 1}" />`);
  return html`<section id="printer" data-live>
    <h2>Printer</h2>
    ${row('Paper', "Choose the printer in the app's Settings.", ...paper)}
    ${row('Cash drawer', `Times opened: ${drawerOpenings}`)}
    ${slips.length > 0 && html`<div class="row">${pictures}</div>`}
  </section>`;
}

export function codeCheckControls({ mood }: CodeCheck): Html {
  const answers =
    mood === 'answering'
      ? [button('silence-check', 'Go silent')]
      : [trouble('Silent'), button('answer-check', 'Answer again')];
  return html`<section id="code-check" data-live>
    <h2>The authority's code check</h2>
    ${row('Answers', `Every code exists but ${UNKNOWN_CODES.join(' and ')}.`, ...answers)}
  </section>`;
}

const ticketRow = ({ number, carrierType, buyerEmail }: InvoiceSummary, hasWon: boolean): Html =>
  row(
    number,
    `Carrier: ${carrierType} ${buyerEmail ?? ''}`,
    html`<input type="hidden" name="number" value="${number}" />`,
    ...(hasWon
      ? [html`<span class="stamp uploaded">Won</span>`]
      : [button('win', 'Win'), button('win-paid', 'Win, paid')]),
  );

export const lotteryControls = (
  tickets: InvoiceSummary[],
  won: string[],
  linkingUrl: string,
): Html =>
  html`<section id="lottery" data-live>
    <h2>The lottery</h2>
    ${row('Linking (歸戶)', 'A linked winner needs no proof from the shop.', html`<a href="${linkingUrl}" target="_blank">Start on the platform</a>`)}
    ${tickets.map((ticket) => ticketRow(ticket, won.includes(ticket.number)))}
  </section>`;

const mailRow = ({ subject, recipients, attachments }: ReceivedMail, index: number): Html =>
  html`<div class="row">
    <p class="wide">${subject}<small>${recipients.join(', ')}</small></p>
    ${attachments.length > 0 && html`<a href="/dev/mails/${index}/attachment">PDF</a>`}
    <a href="/dev/mails/${index}/text">Text</a>
    <a href="/dev/mails/${index}">Read</a>
  </div>`;

export function mailControls({ mood, mails }: MailSink): Html {
  const server =
    mood === 'accepting'
      ? [button('defer-mail', 'Turn mail away')]
      : [trouble('Busy'), button('accept-mail', 'Accept mail')];
  return html`<section id="mail" data-live>
    <h2>Mail</h2>
    ${row('Mail server', "Buyers' notices and alerts end here.", ...server)}
    ${mails.map(mailRow).slice(-MAILS_SHOWN).reverse()}
  </section>`;
}
