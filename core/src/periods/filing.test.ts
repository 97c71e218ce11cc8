import { price } from '../invoices/pricing';
import { filingFigures } from './filing';
import { allowanceRecords, blankRecords, filingLine, invoiceRecords } from './filing-record';

const document = (type, amounts, rest = {}) => ({
  type,
  count: 1,
  number: 'AB00000007',
  issuedAt: '2027-02-28T16:00:00Z',
  buyerTaxId: type === 'B2B' ? '04595252' : null,
  status: 'issued',
  transmission: 'uploaded',
  ...price(
    Object.entries(amounts).map(([taxType, amount]) => ({ taxType, amount })),
    type === 'B2C',
  ),
  ...rest,
});

describe('figures for form 401', () => {
  it("works out consumer tax once, on the period's total", () => {
    const sales = Array(100).fill(document('B2C', { taxable: 30 }));
    expect(filingFigures(sales, [])).toMatchObject({ box5: 2857, box6: 143, invoicesUsed: 100 });
  });

  it("adds up a business buyer's tax as invoiced", () => {
    const sales = Array(100).fill(document('B2B', { taxable: 30 }));
    expect(filingFigures(sales, [])).toMatchObject({ box5: 3000, box6: 200, form: '401' });
  });

  it('puts each kind of sale and allowance in its box', () => {
    const sales = [
      document('B2B', { taxable: 1000, zero: 70 }, { customsClearance: false }),
      document('B2B', { zero: 500 }, { customsClearance: true }),
      document('B2C', { taxable: 210, exempt: 40 }),
    ];
    const refunds = [document('B2B', { taxable: 100, zero: 20 }), document('B2C', { exempt: 9 })];
    // prettier-ignore
    expect(filingFigures(sales, refunds)).toEqual({
      box5: 1200, box6: 60, box7: 70, box15: 500, box17: 100, box18: 5, box19: 20,
      box21: 1100, box22: 55, box23: 550, box25: 1650,
      invoicesUsed: 3, exemptSales: 40, exemptAllowances: 9, form: '403',
    });
  });
});

describe('records of the filing file', () => {
  it('gives each tax type of a mixed invoice its own, in the Taiwan month', () => {
    const invoice = document('B2C', { taxable: 105, zero: 70 }, { customsClearance: true });
    expect(invoiceRecords(invoice)).toMatchObject([
      { month: '11603', taxType: '1', amount: 105, tax: 0 },
      { month: '11603', taxType: '2', amount: 70, customs: '2' },
    ]);
  });

  it('leaves the buyer out of a void, and a withdrawn invoice and a voided allowance out', () => {
    const voided = document('B2B', { taxable: 100 }, { status: 'voided' });
    expect(invoiceRecords(voided)).toEqual([
      { format: '35', number: 'AB00000007', month: '11603', taxType: 'F' },
    ]);
    expect(invoiceRecords({ ...voided, transmission: 'withdrawn' })).toEqual([]);
    expect(allowanceRecords(voided)).toEqual([]);
  });

  it("files unused numbers under the period's first month, and marks only a range", () => {
    const ranges = [
      { startNo: 3, endNo: 3 },
      { startNo: 5, endNo: 49 },
    ];
    const lines = blankRecords({ period: '202702', prefix: 'AB', ranges }).map((record) =>
      filingLine({ taxId: '12345675', taxRegistration: '123456789' }, 1, record),
    );
    expect(lines).toEqual([
      '35123456789000000111601        12345675AB00000003000000000000D0000000000         \r\n',
      '351234567890000001116010000004912345675AB00000005000000000000D0000000000       A \r\n',
    ]);
  });
});
