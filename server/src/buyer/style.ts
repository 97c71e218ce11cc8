/** The app's look, a thermal slip, with the values in LOOK.md. */
export const STYLE = /* css */ `
:root {
  color-scheme: light dark;
  --ground: #ecedee; --paper: #fff; --ink: #141618; --faded: #565c62; --outline: #80868c; --rule: #c4c8cc;
  --good: #14663a; --good-wash: #e4f3ea; --warn: #7d4b00; --warn-wash: #fdf1d6;
  --bad: #b01e19; --bad-wash: #fce9e7; --focus: #0b57d0;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0c0d0e; --paper: #191b1d; --ink: #f1f2f3; --faded: #a6acb2; --outline: #787f86; --rule: #3e4246;
    --good: #74d69c; --good-wash: #14291d; --warn: #f2c064; --warn-wash: #322610;
    --bad: #ff9a92; --bad-wash: #391b19; --focus: #8ab4f8;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 30rem; margin: auto; background: var(--ground); color: var(--ink); overflow-wrap: anywhere;
  font: 1rem/1.6 'PingFang TC', 'Noto Sans CJK TC', 'Microsoft JhengHei', sans-serif;
}
section { display: grid; gap: 12px; margin-bottom: 12px; padding: 16px; background: var(--paper); }
header { padding: 16px; border-bottom: 2px solid; background: var(--paper); text-align: center; }
footer { padding: 4px 16px 32px; text-align: center; }
footer, small { color: var(--faded); font-size: 0.875rem; }
a { color: inherit; }
h1 { font-size: 1.375rem; }
h2 { font-size: 1.125rem; }

.facts div { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; padding: 8px 0; }
.facts div + div { border-top: 1px dashed var(--rule); }
.facts dt { flex: none; color: var(--faded); }
.facts dd { font-family: Menlo, Consolas, 'Noto Sans Mono CJK TC', monospace; text-align: right; }
.lines dt { flex: 1; color: inherit; }
.lines dd { white-space: nowrap; }
.totals { border-top: 2px solid; }
.totals div:last-child * { color: inherit; font-weight: bold; }
.totals div:last-child dd { font-size: 1.75rem; }

.notice { padding: 12px 16px; font-weight: bold; }
.good { color: var(--good); background: var(--good-wash); }
.warn { color: var(--warn); background: var(--warn-wash); }
.bad { color: var(--bad); background: var(--bad-wash); }

form { display: grid; gap: 12px; }
label { display: grid; gap: 4px; }
label strong { color: var(--bad); }
input, button, .button {
  width: 100%; min-height: 48px; padding: 10px 12px; border: 1px solid var(--outline); border-radius: 2px;
  background: var(--paper); color: inherit; font: inherit;
}
input[aria-invalid='true'] { border: 2px solid var(--bad); }
button, .button { border-color: var(--ink); font-weight: bold; text-align: center; text-decoration: none; cursor: pointer; }
.main { min-height: 52px; background: var(--ink); color: var(--paper); }
button:active, .button:active { opacity: 0.7; }
summary { padding: 10px 0; font-weight: bold; cursor: pointer; }
:focus-visible { outline: 3px solid var(--focus); outline-offset: 1px; }
`;
