import { html, type Html } from '@einvoice/server/html/html';

export type Fields = Record<string, string>;

const SAMPLE_BARCODE = '/ABC+123';

export const page = (title: string, body: Html): Html =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} (stand-in)</title>
        <link rel="icon" href="data:," />
        <style>
          :root {
            color-scheme: light dark;
            font: 1rem/1.5 sans-serif;
          }
          body {
            max-width: 30rem;
            margin: auto;
            padding: 16px;
            overflow-wrap: anywhere;
          }
          header {
            padding: 12px;
            border: 2px dashed;
          }
          input,
          button {
            display: block;
            min-height: 44px;
            margin-block: 8px;
            padding-inline: 12px;
            font: inherit;
          }
        </style>
      </head>
      <body>
        <header>A stand-in for the Ministry of Finance's platform. Nothing here is real.</header>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`;

const hidden = (fields: Fields): Html[] =>
  Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );

export const buttonForm = (action: string, fields: Fields, label: string): Html =>
  html`<form method="post" action="${action}">${hidden(fields)}<button>${label}</button></form>`;

/** Stands in for signing in with a barcode and its password. */
export const barcodeForm = (action: string, fields: Fields, label: string): Html =>
  html`<form method="post" action="${action}">
    ${hidden(fields)}
    <label>Mobile barcode <input name="barcode" value="${SAMPLE_BARCODE}" required /></label>
    <button>${label}</button>
  </form>`;

export const homePage = (links: Map<string, string>): Html =>
  page(
    'Link a carrier',
    html`${barcodeForm('/sign-in', {}, 'Sign in')}
      <h2>Linked carriers: ${links.size}</h2>
      <ul>
        ${[...links].map(([carrier, barcode]) => html`<li>${carrier} → ${barcode}</li>`)}
      </ul>`,
  );
