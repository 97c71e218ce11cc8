import { html, type Html } from '../html/html';
import type { Fact } from '../notices/facts';

const keepQuantityWhole = (label: string): string => label.replaceAll('× ', '×\u00A0');

// prettier-ignore
const row = ([label, value]: Fact): Html => html`<div><dt>${keepQuantityWhole(label)}</dt><dd>${value}</dd></div>`;

export const factList = (facts: Fact[], kind?: 'lines' | 'totals'): Html | false =>
  facts.length > 0 && html`<dl class="facts ${kind}">${facts.map(row)}</dl>`;

export const notice = (tone: 'good' | 'warn' | 'bad', text: string): Html =>
  html`<p class="notice ${tone}">${text}</p>`;

export const linkButton = (path: string, label: string): Html =>
  html`<a class="button" href="${path}">${label}</a>`;

interface Field {
  name: string;
  label: string;
  /** What the browser may fill in, such as `email`. */
  autocomplete: string;
  maxLength: number;
  type?: 'email' | 'tel';
  optional?: boolean;
  value?: string | null;
  error?: string;
}

export const field = ({
  name,
  label,
  autocomplete,
  maxLength,
  type,
  optional,
  value,
  error,
}: Field): Html =>
  html`<label>
    ${label}${optional && '（選填）'}
    <input
      name="${name}"
      type="${type ?? 'text'}"
      value="${value}"
      autocomplete="${autocomplete}"
      maxlength="${maxLength}"
      aria-invalid="${String(Boolean(error))}"
      ${!optional && 'required'}
    />
    ${error && html`<strong role="alert">${error}</strong>`}
  </label>`;
