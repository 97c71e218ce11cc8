import { demoBackend } from './demo-backend';

const openDemo = () => demoBackend(() => new Date('2027-01-20T12:00:00+08:00'));

test('two imports that share an order give it one invoice', async () => {
  jest.useFakeTimers();
  const demo = openDemo();
  const body = { name: '', mimeType: '', bytes: new Uint8Array() };
  const ids = ['sample-previewed', (await demo.createImport({ body })).id];
  for (const id of ids) await demo.issueImport({ id });
  jest.runAllTimers();

  expect(await Promise.all(ids.map((id) => demo.getImport({ id })))).toMatchObject([
    { state: 'done', issued: 3, skipped: 2, errors: [{ row: 6, code: 'invalid_checksum' }] },
    { state: 'done', issued: 4, skipped: 0, errors: [{ row: 6, field: '載具號碼' }] },
  ]);
  expect((await demo.listImports({})).items.filter(({ differing }) => differing > 0)).toEqual([]);
  expect((await demo.getImport({ id: 'sample-done' })).errors).toEqual([]);
  const { items } = await demo.listInvoices({ query: { q: 'WEB-1075' } });
  expect(items).toMatchObject([{ totalAmount: 950 }]);
});

test('an order that is imported again replaces its voided invoice', async () => {
  jest.useFakeTimers();
  const demo = openDemo();
  const importFile = async () => {
    const body = { name: '', mimeType: '', bytes: new Uint8Array() };
    await demo.issueImport({ id: (await demo.createImport({ body })).id });
    jest.runAllTimers();
    return (await demo.listInvoices({ query: { q: 'WEB-1075' } })).items[0];
  };
  const { id } = await importFile();
  await demo.voidInvoice({ id, body: { reason: '打錯' } });
  const { number } = await importFile();

  expect(await demo.getInvoice({ id })).toMatchObject({ replacement: { number } });
});

test('the answers about a file decide its total', async () => {
  const demo = openDemo();
  const id = 'sample-locked';
  const unlocked = await demo.answerImport({ id, body: { password: '1' } });
  expect(unlocked).toMatchObject({ state: 'needs_input', file: { needs: 'amounts' } });
  expect((await demo.answerImport({ id, body: { amounts: [] } })).totalAmount).toBe(1730);
  const all = await demo.answerImport({ id, body: { amounts: ['shipping', 'discount'] } });
  expect(all.totalAmount).toBe(1730 + 165 - 50);
});
