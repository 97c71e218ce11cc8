import { expect, it, onTestFinished } from 'vitest';
import { startCodeCheck } from '../../../../dev/code-check';
import { goOnline } from '../../../../test/support/online';
import { pdfText } from '../../../../test/support/paper';
import { BUSINESS, connect, item, openEcpayShop, order } from './support';

const ZERO = { TaxType: 2, ClearanceMark: 2 };
const MOBILE = { Print: '0', CarrierType: '3', CarrierNum: '/ABC1234' };
const MEMBER = { Print: '0', CarrierType: '1', CustomerEmail: 'buyer@example.com' };

it('issues exactly the stated total, in invoices that the platform accepts', async () => {
  const { shop, issue, ours } = await openEcpayShop({
    env: { ...(await goOnline()).env, ZERO_TAX_REASON: '72' },
  });
  // prettier-ignore
  const cases = [
    [{ vat: 0, SalesAmount: 350, Items: [item(333)] }, { items: [{ unitPrice: '350', amount: 350 }] }],
    [{ SalesAmount: 100, Items: [item(33.4), item(33.4), item(33.4)] }, { items: [{ amount: 34 }, { amount: 33 }, { amount: 33 }] }],
    [{ SalesAmount: 333, Items: [item(0.33, { ItemCount: 1000, ItemAmount: 333 })] }, { items: [{ unitPrice: '0.333' }] }],
    [{ SalesAmount: 95, TaxAmount: 0, Items: [item(), item(-10.5), item(0)] }, { taxAmount: 5 }],
    [{ ...BUSINESS, TaxAmount: 6 }, { type: 'B2B', salesAmount: 100, taxAmount: 5 }],
    [{ ...BUSINESS, vat: '0', Items: [item(100, { ItemAmount: 105 })] }, { pricesIncludeTax: false, items: [{ unitPrice: '100' }] }],
    [{ ...BUSINESS, vat: '0', SalesAmount: 10, Items: [item(9.6)] }, { pricesIncludeTax: true }],
    [{ TaxType: 9, vat: 0, SalesAmount: 205, Items: [item(100, { ItemTaxType: 1 }), item(100, { ItemTaxType: 3 })] }, { exemptAmount: 100, taxAmount: 5 }],
    [{ TaxType: 3, ClearanceMark: 1, SpecialTaxType: 8, Items: [item(105, { ItemTaxType: 1 })] }, { taxType: 'exempt', customsClearance: null }],
    [ZERO, { customsClearance: true, zeroTaxReason: '72' }],
    [{ ...ZERO, ClearanceMark: 1, ZeroTaxRateReason: 74 }, { customsClearance: false, zeroTaxReason: '74' }],
    [{ ...MOBILE, Donation: 1, LoveCode: '168001' }, { carrierType: 'mobile', donationCode: '168001' }],
    [{ ...BUSINESS, ...MEMBER }, { carrierType: 'member', printProof: false }],
    [{ ...MEMBER, CustomerID: '0' }, { memberId: null }],
    [{ Print: 0, LoveCode: '168001', CustomerIdentifier: '0000000000' }, { type: 'B2C', donationCode: null, printProof: true }],
  ];
  for (const [stated, expected] of cases) {
    expect(await ours(await issue(stated))).toMatchObject({
      ...expected,
      totalAmount: order(stated).SalesAmount,
    });
  }
  await shop.transmit();
  expect((await shop.get('/v1/invoices?transmission=uploaded')).items).toHaveLength(cases.length);
});

it('says why it refuses, and uses no number', async () => {
  const { shop, ask, issue } = await openEcpayShop({ track: false });
  expect((await ask('Issue', order())).RtnCode).toBe(5070350);
  await shop.addTrack();
  for (const [stated, expected] of [
    [{ InvType: '08', TaxType: 4 }, '特種稅額'],
    [MEMBER, 'MEMBER_CARRIER_TYPE'],
    [{ CarrierType: 4 }, 'CarrierType'],
    [{ ...MOBILE, Print: 1 }, 'Print'],
    [{ ...MOBILE, Donation: 1 }, 'LoveCode'],
    [{ ...MOBILE, CarrierNum: '查無' }, 'CarrierNum'],
    [{ SalesAmount: 106 }, /106.*105/],
    [{ Items: [item(100, { ItemCount: 2, ItemAmount: 105 })] }, 'Items[0].ItemAmount'],
    [{ TaxType: 9 }, 'ItemTaxType'],
    [{ RelateNumber: '' }, 'RelateNumber'],
    [ZERO, 'ZERO_TAX_REASON'],
    [{ TaxType: 2 }, '5000007'],
    [{ ProductServiceID: 'A1' }, '1200129'],
    [{ ...BUSINESS, TaxAmount: 7 }, '1200137'],
    [{ CustomerIdentifier: '12345678' }, '1200125'],
  ]) {
    const { RtnCode, RtnMsg } = await ask('Issue', order(stated));
    expect(RtnCode + RtnMsg).toMatch(expected);
  }
  expect(await issue()).toMatchObject({ InvoiceNo: 'AB10000000' });
});

it('gives an order one invoice for ever, and follows it through a reissue and a void', async () => {
  const { shop, ask, codeOf } = await openEcpayShop({ now: '2027-01-01T07:00:00+08:00' });
  const sale = order({
    RelateNumber: 'A1',
    CustomerID: 'C7',
    CustomerPhone: '0900000000',
    vat: 0,
    Items: [item(100, { ItemRemark: '少冰' })],
  });
  const codes = await Promise.all([1, 2, 3].map(() => codeOf('Issue', sale)));
  expect(codes.sort()).toEqual([1, 5070357, 5070357]);
  const first = await ask('GetIssue', { RelateNumber: 'A1' });
  expect(first).toMatchObject({
    IIS_Number: 'AB10000000',
    IIS_Identifier: '0000000000',
    IIS_Customer_ID: 'C7',
    IIS_Customer_Phone: '0900000000',
    IIS_Love_Code: '0',
    IIS_Sales_Amount: 105,
    IIS_Tax_Amount: 5,
    IIS_Remain_Allowance_Amt: 105,
    IIS_Upload_Status: '0',
    IIS_Turnkey_Status: '',
    Items: [{ ItemSeq: 1, ItemName: '拿鐵', ItemAmount: 105, ItemRemark: '少冰' }],
    PosBarCode: `11602AB10000000${first.IIS_Random_Number}`,
    QRCode_Left: expect.stringMatching(/^AB100000001160101.*拿鐵:1:105$/),
  });

  const which = { InvoiceNo: 'AB10000000', InvoiceDate: '2027/01/01' };
  const admin = await connect(shop, 'admin');
  const reissue = {
    VoidModel: { InvoiceNo: 'AB10000000', VoidReason: '金額錯誤' },
    IssueModel: order({ SalesAmount: 210, Items: [item(210)] }),
  };
  expect((await admin.ask('VoidWithReIssue', reissue)).RtnMsg).toContain('上傳完成後');
  await shop.transmit();
  expect(await ask('GetIssue', which)).toMatchObject({
    IIS_Upload_Date: '2027-01-01+07:00:00',
    IIS_Turnkey_Status: 'C',
  });
  const again = await admin.ask('VoidWithReIssue', reissue);
  expect(again).toMatchObject({ InvoiceNo: 'AB10000000', InvoiceDate: first.IIS_Create_Date });
  expect(await ask('GetIssue', { ...which, InvoiceDate: '2026-12-31 23:00:00' })).toMatchObject({
    IIS_Relate_Number: 'A1',
    IIS_Random_Number: again.RandomNumber,
    IIS_Sales_Amount: 210,
    IIS_Tax_Amount: 0,
    IIS_Customer_Phone: '',
  });

  const invalid = { ...which, Reason: '取消訂單' };
  expect(await codeOf('GetIssue', { ...which, InvoiceDate: '2027/1/1 上午 07:00:00' })).toBe(1);
  expect(await codeOf('GetInvalid', which)).toBe(2);
  expect(await codeOf('Invalid', { ...invalid, InvoiceDate: '2026-01-01' })).toBe(2);
  expect([await codeOf('Invalid', invalid), await codeOf('Invalid', invalid)]).toEqual([
    1, 5070453,
  ]);
  expect(await ask('GetInvalid', which)).toMatchObject({
    Reason: '取消訂單',
    II_Upload_Status: '0',
    II_Seller_Identifier: '12345675',
  });
  expect(await ask('GetIssue', which)).toMatchObject({
    IIS_Invalid_Status: '1',
    IIS_Remain_Allowance_Amt: 0,
  });
  expect(await codeOf('Issue', sale)).toBe(5070357);
});

it('lists invoices in numbered pages, and tracks', async () => {
  const { shop, ask, issue } = await openEcpayShop();
  for (const day of [15, 15, 15, 16, 18, 18, 19]) {
    shop.setTime(`2027-01-${day}T23:30:00+08:00`);
    await issue();
  }
  await shop.transmit();
  await ask('Invalid', { InvoiceNo: 'AB10000001', Reason: '取消' });
  shop.turnkey.draw([{ number: 'AB10000003' }]);
  await shop.scheduler.run();
  const list = (rest: object) =>
    ask('GetIssueList', { BeginDate: '2027-01-01', EndDate: '2027-01-18', NumPerPage: 2, ...rest });
  const page = async (rest: object) => {
    const { TotalCount, InvoiceData } = await list(rest);
    return `${InvoiceData.map((each) => each.IIS_Number.at(-1))} of ${TotalCount}`;
  };
  expect(await Promise.all([1, 2, 3, 4].map((ShowingPage) => page({ ShowingPage })))).toEqual([
    '5,4 of 6',
    '3,2 of 6',
    '1,0 of 6',
    ' of 6',
  ]);
  expect(await page({ Query_Invalid: 1, Query_Award: 0, Query_Upload: 0 })).toBe('1 of 1');
  expect(await list({ Query_Award: 1 })).toMatchObject({
    TotalCount: 1,
    InvoiceData: [{ IIS_Create_Date: '2027-01-16 23:30:00', IIS_Award_Type: 6 }],
  });
  expect((await list({ Query_Upload: 1 })).RtnMsg).toContain('只支援');

  const tracks = async (rest: object) =>
    (await ask('GetInvoiceWordSetting', { InvoiceYear: '116', InvoiceTerm: 0, ...rest }))
      .InvoiceInfo;
  expect(await tracks({ UseStatus: 2 })).toMatchObject([
    { TrackID: '1', InvoiceTerm: 1, InvoiceHeader: 'AB', InvoiceNo: '10000006', Number: 10 },
  ]);
  expect([await tracks({ UseStatus: 3 }), await tracks({ InvoiceTerm: 2 })]).toEqual([[], []]);
});

it('prints through an address that lasts an hour, with one original', async () => {
  const { shop, ask, codeOf, issue, ours } = await openEcpayShop();
  const open = (address: string) => shop.app.inject(new URL(address).pathname);
  const paper = async ({ InvoiceHtml }) =>
    pdfText((await open(`${InvoiceHtml}/proof.pdf`)).rawPayload);
  const which = await issue();
  const first = await ask('InvoicePrint', { ...which, IsShowingDetail: 1 });
  expect((await open(first.InvoiceHtml)).body).toMatch(/正本[^]*AB10000000[^]*proof\.pdf/);
  expect(await paper(first)).toMatch(/^(?!.*(補印|預覽)).*拿鐵/s);
  expect((await ours(which)).events.filter(({ subject }) => subject === 'print')).toHaveLength(1);
  expect(await paper(await ask('InvoicePrint', which))).toContain('補印');
  expect(
    await paper(await ask('InvoicePrint', { ...(await issue(BUSINESS)), PrintStyle: 4 })),
  ).toContain('買方公司');
  expect(await codeOf('InvoicePrint', await issue(MOBILE))).toBe(2);
  expect(await codeOf('InvoicePrint', { ...which, PrintStyle: 4 })).toBe(9100422);

  expect((await open(first.InvoiceHtml.replace(/.{8}$/, '00000000'))).statusCode).toBe(404);
  shop.setTime('2027-01-15T11:00:00+08:00');
  expect((await open(`${first.InvoiceHtml}/proof.pdf`)).statusCode).toBe(404);
});

it('checks codes, and names the customers that it knows', async () => {
  const { shop, ask, codeOf, issue } = await openEcpayShop({ env: { LOG_LEVEL: 'silent' } });
  const exists = async (BarCode: string) => (await ask('CheckBarcode', { BarCode })).IsExist;
  expect([await exists('/NOTREAL'), await exists('ABC')]).toEqual(['Y', 'N']);
  const authority = await startCodeCheck();
  onTestFinished(() => authority.close());
  await shop.restart(authority.env);
  expect([await exists('/NOTREAL'), await exists('/AB+1234')]).toEqual(['N', 'Y']);
  expect((await ask('CheckLoveCode', { LoveCode: '0000000' })).IsExist).toBe('N');
  authority.mood = 'failing';
  expect(await codeOf('CheckLoveCode', { LoveCode: '168001' })).toBe(9000001);

  const company = (UnifiedBusinessNo: string) =>
    ask('GetCompanyNameByTaxID', { UnifiedBusinessNo });
  await issue(BUSINESS);
  expect(await Promise.all(['04595257', '12345675', '12345678'].map(company))).toMatchObject([
    { CompanyName: '買方公司' },
    { RtnCode: 7 },
    { RtnCode: 1200125 },
  ]);
});
