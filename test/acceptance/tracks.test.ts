import { expect, test } from 'vitest';
import { accessibilityFaults, connect, openApp } from '../support/browser';
import { button, choose, field, see } from '../support/counter';
import { chooseFile, confirm, expectText, group, press } from '../support/office';
import { addBranch, addKeyForAll, BRANCH, WITH_BRANCHES } from '../support/sellers';

const HEADER = '營業人統編,發票類別代號,發票類別,發票期別,發票字軌名稱,發票起號,發票迄號';

const row = (months: string, prefix: string, { taxId = '12345675', endNo = 20000099 } = {}) =>
  `${taxId},07,一般稅額計算,${months},${prefix},20000000,${endNo}`;

const importRows = (page, rows: string[]) =>
  chooseFile(page, 'Import CSV', 'invnoapply.csv', [HEADER, ...rows].join('\r\n'));

const numbersOf = async (shop) => (await shop.get('/v1/periods/202702')).numbers;

const statesOf = async (shop) => (await shop.get('/v1/tracks')).items.map(({ state }) => state);

test('an import reports each row, and asks which part is ours', async () => {
  const { page, shop } = await openApp({ path: '/tracks', track: false });
  await see(page, 'No numbers for this period');
  const rows = [
    row('115/11 ~ 115/12', 'ZZ'),
    row('116/01 ~ 116/02', 'CD'),
    row('116/03 ~ 116/04', 'EF'),
  ];

  await importRows(page, rows);
  await expectText(group(page, 'Added')).toMatch(/^Added 2 CD.* EF/);
  await expectText(group(page, 'Skipped')).toContain('1 Row 2 · ZZ · Nov–Dec 2026');
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await button(page, 'Done').isDisabled()).toBe(true);
  expect(await statesOf(shop)).toEqual(['waiting', 'waiting']);
  await choose(page, 'Yes');
  await confirm(page, 'Continue');
  await field(page, 'First free number').fill('30000000');
  await confirm(page, 'Confirm');
  await see(page, 'Outside the range');
  await field(page, 'First free number').fill('20000030');
  await field(page, 'Last number').fill('20000049');
  await button(page, 'Confirm').dblclick();
  await confirm(page, 'Give up 80 numbers');
  await confirm(page, 'None of it is this server’s');
  await confirm(page, 'Give up 100 numbers');

  await expectText(group(page, 'CD20000000–CD20000099')).toContain(
    'Used 0 / 20 Next number CD20000030 Last number CD20000049 Used elsewhere 80',
  );
  await expectText(group(page, 'EF20000000–EF20000099')).toContain(
    'Another system’s Used 0 / 0 Used elsewhere 100 Imported from CSV · 2027-01-15 10:00',
  );
  expect(await numbersOf(shop)).toMatchObject({ blank: 20, elsewhere: 80 });
  await see(page, 'This period · ROC 116/01-02');
  expect((await shop.issue()).number).toBe('CD20000030');

  await importRows(page, [...rows, row('116/05 ~ 116/06', 'GH')]);
  await expectText(group(page, 'Already here')).toMatch(/^Already here 2/);
  await choose(page, 'No, only this server');
  await confirm(page, 'Done');
  await expectText(group(page, 'GH20000000–GH20000099')).toContain('Next number GH20000000');
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('a question that is left open until after closing promises no count and no undo', async () => {
  const { page, shop } = await openApp({ path: '/tracks' });
  await importRows(page, [row('116/01 ~ 116/02', 'CD')]);
  await confirm(page, 'Close');
  await shop.runUntil('2027-03-03T10:00:00+08:00');

  await page.goto('/periods/202702');
  await button(page, 'Close period').click();
  await expectText(page.getByRole('dialog')).toContain('their blank numbers are reported');
  await confirm(page, 'Close period');
  await see(page, 'Blank report AB (500)');

  await button(page, 'Open Tracks').click();
  await button(page, 'Set first free number').click();
  await confirm(page, 'None of it is this server’s');
  await see(page, /cannot be undone once the period is closed/);
});

test('a file with a bad row adds nothing and names the row', async () => {
  const { page, shop } = await openApp({ path: '/tracks', size: 'desktop' });
  const good = row('116/01 ~ 116/02', 'CD');

  await importRows(page, [good, row('116/01 ~ 116/02', 'EF', { taxId: '04595252' })]);
  await see(page, 'Row 3 · Seller tax ID · Belongs to another seller');
  await confirm(page, 'Done');
  await importRows(page, [good, row('116/01 ~ 116/02', 'CD', { endNo: 20000049 })]);
  await see(page, 'Row 3 · Overlaps the track CD20000000–CD20000099');
  await confirm(page, 'Done');
  await importRows(page, ['a shopping list']);
  await see(page, 'This is not the platform’s track file.');

  expect((await shop.get('/v1/tracks')).items).toHaveLength(1);
});

test('a typed track is checked, confirmed, and warned of when it looks mistyped', async () => {
  const { page, shop, door } = await openApp({ path: '/tracks', track: false });
  await shop.addTrack({ prefix: 'CD', startNo: 21_000_000, endNo: 21_000_049 });
  await button(page, 'Add track').click();
  await field(page, 'Prefix').fill('ｃｄ');
  await field(page, 'Start number').fill('2000000');
  await field(page, 'End number').fill('20000060');
  await button(page, 'Review').click();
  await see(page, 'Must be eight digits');
  expect(await accessibilityFaults(page)).toEqual([]);

  await field(page, 'Start number').fill('20000000');
  await field(page, 'End number').fill('23000049');
  await button(page, 'Review').click();
  await expectText(page.getByRole('dialog')).toContain(
    'Unusually large This range holds 3,000,050',
  );
  await confirm(page, 'Add track');
  await see(page, 'These numbers overlap the track CD21000000–CD21000049.');
  await confirm(page, 'Cancel');

  await field(page, 'End number').fill('20000060');
  await field(page, 'First free number').fill('20000010');
  await button(page, 'Review').click();
  await expectText(page.getByRole('dialog')).toContain(
    'Numbers 61 Used elsewhere 10 Not whole booklets',
  );
  expect((await shop.get('/v1/tracks')).items).toHaveLength(1);
  door.loseNextReply('cut');
  await confirm(page, 'Add track');
  await see(page, /may or may not have gone through/);
  await confirm(page, 'Add track');
  await see(page, 'This track has already been added.');
  await confirm(page, 'Done');

  await expectText(group(page, 'CD20000000–CD20000060')).toContain(
    'Not whole booklets Used 0 / 51 Next number CD20000010',
  );
});

test('a mistyped first free number is counted out, and can be undone until a sale', async () => {
  const { page, shop, door } = await openApp({ track: false, path: null });
  await shop.addTrack({ endNo: 10_002_499 });
  await shop.issue();
  await page.goto('/tracks');
  async function skipTo(firstNo: string, answer: string) {
    await button(page, 'Set first free number').click();
    await field(page, 'First free number').fill(firstNo);
    await page.keyboard.press('Enter');
    await confirm(page, answer);
  }

  door.loseNextReply('cut');
  await skipTo('10002401', 'Give up 2,400 numbers');
  await page.getByText('2,400 numbers skipped').waitFor();
  await confirm(page, 'Give up 2,400 numbers');
  await button(page, 'Undo').click();
  expect(await accessibilityFaults(page)).toEqual([]);
  await confirm(page, 'Take back 2,400 numbers');
  await expectText(group(page, 'AB10000000–AB10002499')).toContain(
    'Used 1 / 2,500 Next number AB10000001 Typed',
  );

  await skipTo('10000041', 'Give up 40 numbers');
  await button(page, 'Undo').click();
  expect((await shop.issue()).number).toBe('AB10000041');
  await press(page.getByRole('dialog'), /^Take back/);
  await see(page, /cannot go back that far/);
  await confirm(page, 'Cancel');
  await button(page, 'Undo').waitFor({ state: 'detached' });
});

test('a track warns when it is low, and when its period is ending', async () => {
  const { page, shop } = await openApp({
    track: false,
    now: '2027-02-25T10:00:00+08:00',
    path: null,
  });
  await shop.addTrack({ endNo: 10_000_049 });
  await Promise.all(Array.from({ length: 46 }, () => shop.issue()));
  await page.goto('/tracks');
  await expectText(group(page, 'AB10000000–AB10000049')).toContain(
    'Under 10% left Unused numbers, period ending Used 46 / 50',
  );
});

test('stopping or deleting a typed track asks whether it was allocated, and a stop can be undone', async () => {
  const { page, shop } = await openApp({ path: null });
  await shop.addTrack({ prefix: 'CD' });
  await shop.issue();
  await page.goto('/tracks');

  await press(group(page, 'AB10000000–AB10000499'), 'Stop');
  expect(await button(page, 'Stop track').isDisabled()).toBe(true);
  await choose(page, 'No, it was mistyped');
  await confirm(page, 'Stop track');
  await see(page, 'Stopped');
  expect(await numbersOf(shop)).toMatchObject({ unallocated: 499, blank: 500 });

  await press(group(page, 'CD10000000–CD10000499'), 'Delete');
  await choose(page, 'Yes');
  await confirm(page, 'Delete track');
  await see(page, 'Track deleted');
  await group(page, 'CD10000000–CD10000499').waitFor({ state: 'detached' });
  expect(await numbersOf(shop)).toMatchObject({ blank: 500 });

  await button(page, 'Start again').click();
  await confirm(page, 'Confirm');
  await see(page, 'The track starts at AB10000001');
  expect((await shop.issue()).number).toBe('AB10000001');
  await see(page, 'AB10000002');
});

test('a cashier sees the tracks and cannot change them', async () => {
  const { page } = await openApp({ role: 'cashier', path: null });
  await page.goto('/tracks');
  await group(page, 'AB10000000–AB10000499').waitFor();
  expect(await button(page, /Import|Add track|Delete|Set first/).count()).toBe(0);
});

test("a head office imports every seller's ranges, hands booklets to a branch and takes some back", async () => {
  const { page, shop } = await openApp({
    env: WITH_BRANCHES,
    connected: false,
    path: null,
    track: false,
  });
  const branch = await addBranch(shop);
  await connect(page, (await addKeyForAll(shop)).key);
  await see(page, 'No invoices this period');
  await page.goto('/tracks');

  const months = '116/01 ~ 116/02';
  await importRows(page, [row(months, 'CD', { endNo: 20000199 }), row(months, 'EF', BRANCH)]);
  await expectText(group(page, 'Added')).toMatch(/CD.* 範例咖啡有限公司 .* EF.* 範例分店/);
  await choose(page, 'No, only this server');
  await confirm(page, 'Done');
  await expect.poll(() => statesOf(branch)).toEqual(['active']);

  await button(page, 'Hand to a branch').click();
  await field(page, 'Booklets of 50 numbers').fill('5');
  expect(await button(page, 'Hand over').isDisabled()).toBe(true);
  await field(page, 'Booklets of 50 numbers').fill('3');
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, 'Hand over').dblclick();
  await press(group(page, '範例分店 CD20000050–CD20000199'), 'Take back');
  await confirm(page, 'Take back');
  await expectText(group(page, '範例分店 CD20000050–CD20000149')).toContain('Left 100');
  expect((await numbersOf(shop)).blank).toBe(100);
});
