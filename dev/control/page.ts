import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { Message } from '@einvoice/core/api/message';
import type { Page } from '@einvoice/core/api/page';
import type { Winner } from '@einvoice/core/api/winner';
import { taiwanDate, taiwanTime } from '@einvoice/core/time';
import { html, type Html } from '@einvoice/server/html/html';
import { numbersLeft } from '../numbers';
import type { Playground } from '../playground';
import {
  codeCheckControls,
  lotteryControls,
  mailControls,
  networkControls,
  printerControls,
  shopControls,
  turnkeyControls,
} from './controls';

const MESSAGES_SHOWN = 10;
const TICKETS = '/v1/invoices?type=B2C&status=issued&transmission=uploaded&limit=4';

const MESSAGE_NAMES = {
  F0401: 'Issue',
  F0501: 'Void',
  F0701: 'Annulment',
  G0401: 'Allowance',
  G0501: 'Allowance void',
  E0402: 'Blank numbers',
  E0401: 'Branch share',
};

const messageRow = (message: Message): Html =>
  html`<div class="row">
    <p class="wide">
      ${MESSAGE_NAMES[message.type]} <code>${message.reference}</code>
      <small
        >${message.type} · ${taiwanDate(message.createdAt)} ${taiwanTime(message.createdAt)}</small
      >
      <small>${message.rejectCode} ${message.rejectReason}</small>
    </p>
    <span class="stamp ${message.state}">${message.state}</span>
    <a href="/dev/messages/${message.id}">XML</a>
  </div>`;

/** Keeps the marked parts up to date, and leaves what is being typed alone. */
const keepLive = html`<script>
  setInterval(async () => {
    const text = await (await fetch('/dev')).text();
    const fresh = new DOMParser().parseFromString(text, 'text/html');
    for (const part of fresh.querySelectorAll('[data-live]')) {
      const shown = document.getElementById(part.id);
      if (!shown.isEqualNode(part)) shown.replaceWith(part);
    }
  }, 1000);
</script>`;

export async function controlPage(playground: Playground): Promise<Html> {
  const { shop, door, printer, mailSink, codeCheck, url } = playground;
  const newest = `/v1/transmission/messages?limit=${MESSAGES_SHOWN}`;
  const outbox = await shop.ask<Page<Message>>('GET', newest);
  const tickets = await shop.ask<Page<InvoiceSummary>>('GET', TICKETS);
  const winners = await shop.ask<Page<Winner>>('GET', '/v1/winners');
  const won = winners.items.map(({ number }) => number);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Stand-in controls</title>
        <link rel="icon" href="/icon.svg" />
        <link rel="stylesheet" href="/dev/style.css" />
      </head>
      <body>
        <header>
          <h1>Stand-in controls</h1>
          <p>
            <a href="/" target="_blank">Open the app</a> and connect to <code>${url}</code> with the
            key <code>${shop.key}</code>
          </p>
        </header>
        <main>
          <div class="column">
            ${turnkeyControls(shop.turnkey)} ${networkControls(door)}
            ${lotteryControls(tickets.items, won, playground.linking.url)}
            ${codeCheckControls(codeCheck)} ${shopControls(await numbersLeft(shop))}
          </div>
          <div class="column">
            <section id="outbox" data-live>
              <h2>Outbox</h2>
              ${outbox.items.map(messageRow)}
            </section>
            ${mailControls(mailSink)} ${printerControls(printer)}
          </div>
        </main>
        ${keepLive}
      </body>
    </html>`;
}
