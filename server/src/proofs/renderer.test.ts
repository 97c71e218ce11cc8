import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { jsonHeaders, openServerProcess } from '../../../test/support/processes';
import { sale } from '../../../test/support/shop';
import { draw } from './draw';
import { rehearsal } from './rehearsal';

it('can draw its rehearsal, whose failure nobody would see', async () => {
  for (const drawing of rehearsal()) {
    expect(Buffer.concat(await Array.fromAsync(draw(drawing))).length).toBeGreaterThan(1000);
  }
});

it.runIf(process.platform === 'linux')(
  'keeps a drawing process ready from the start, and again after a crash',
  { timeout: 90_000 },
  async () => {
    const { server, key, post } = await openServerProcess();
    const { pid } = server.child;
    const drawer = async () =>
      parseInt(await readFile(`/proc/${pid}/task/${pid}/children`, 'utf8'));
    const first = await drawer();
    expect(first).toBeGreaterThan(0);

    process.kill(first, 'SIGKILL');
    await expect.poll(drawer, { timeout: 45_000 }).toSatisfy((next) => next > 0 && next !== first);
    const second = await drawer();
    const { id } = await (await post('/v1/invoices', sale())).json();
    const proof = await fetch(`${server.url}/v1/invoices/${id}/proof.pdf`, {
      headers: jsonHeaders(key),
    });
    expect(await proof.text()).toMatch(/^%PDF/);
    expect(await drawer()).toBe(second);
  },
);
