:root {
  color-scheme: light dark;
  --ground: light-dark(#ecedee, #0c0d0e);
  --paper: light-dark(#ffffff, #191b1d);
  --pressed: light-dark(#e3e5e7, #2b2e31);
  --ink: light-dark(#141618, #f1f2f3);
  --faded: light-dark(#565c62, #a6acb2);
  --rule: light-dark(#c4c8cc, #3e4246);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1280px;
  margin: auto;
  padding: 16px;
  background: var(--ground);
  color: var(--ink);
  font:
    15px/1.45 system-ui,
    sans-serif;
}

body,
main,
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

main {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 460px), 1fr));
}

header,
section {
  padding: 16px;
  background: var(--paper);
}

h1 {
  font-size: 22px;
}

h2 {
  padding-bottom: 8px;
  border-bottom: 2px solid;
  font-size: 18px;
}

a {
  color: inherit;
}

code {
  overflow-wrap: anywhere;
  font-size: 14px;
  user-select: all;
}

small {
  display: block;
  color: var(--faded);
  font-size: 13px;
  overflow-wrap: anywhere;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 8px 0;
}

.row + .row {
  border-top: 1px dashed var(--rule);
}

.row:has(input) {
  align-items: end;
}

.wide {
  flex: 1 1 160px;
}

button,
input {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid;
  border-radius: 2px;
  background: none;
  color: inherit;
  font: inherit;
}

.wide input {
  width: 100%;
}

button {
  font-weight: 600;
  cursor: pointer;
}

button:hover,
button:active {
  background: var(--pressed);
}

.stamp {
  padding: 2px 8px;
  background: var(--pressed);
  font-size: 13px;
}

.uploaded {
  background: light-dark(#e4f3ea, #14291d);
  color: light-dark(#14663a, #74d69c);
}

.failed {
  background: light-dark(#fce9e7, #391b19);
  color: light-dark(#b01e19, #ff9a92);
}

.trouble {
  background: light-dark(#fdf1d6, #322610);
  color: light-dark(#7d4b00, #f2c064);
}

img {
  align-self: start;
  width: 176px;
  border: 1px solid var(--rule);
}
