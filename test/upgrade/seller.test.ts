import { describe, expect, it } from 'vitest';
import { pdfText } from '../support/paper';
import { openMailSink } from '../support/receivers';
import calls from './0.1.0/calls.json' with { type: 'json' };
import disk from './0.1.0/disk.json' with { type: 'json' };
import { oldInvoices, oldOrder, restoreReleasedShop } from './released-shop';

const { formerSeller, settings } = calls;
const RENAMED = { SELLER_NAME: '新名有限公司', SELLER_ADDRESS: '高雄市新址路3號' };

/** The seller in the last file written for a document. One with no file has the one in the settings. */
function sentAs(type: string, number: string) {
  const file = disk.files.findLast(({ path }) => path.includes(`/${type}-${number}-`));
  return file?.text.includes(formerSeller.SELLER_ADDRESS) ? formerSeller : settings;
}

const unspaced = (text: string) => text.replace(/\s/g, '');

describe('a document that version 0.1.0 sent', () => {
  it("keeps the seller's name and address of its XML on paper", async () => {
    const shop = await (await restoreReleasedShop()).upgrade();
    // Nor does a change after the upgrade reach it.
    await shop.restart(RENAMED);
    const textOf = async (path: string) => pdfText((await shop.call('GET', path)).rawPayload);

    for (const { id, number, type } of oldInvoices) {
      const { SELLER_NAME, SELLER_ADDRESS } = sentAs('F0401', number);
      const proof = await textOf(`/v1/invoices/${id}/${type === 'B2B' ? 'a4' : 'detail'}.pdf`);
      expect.soft(proof, number).toContain(unspaced(SELLER_NAME));
      if (type === 'B2B') expect.soft(proof, number).toContain(SELLER_ADDRESS);
    }
    const printed = oldInvoices.find(({ printed }) => printed);
    expect
      .soft(await textOf(`/v1/invoices/${printed.id}/proof.pdf`))
      .toContain(unspaced(formerSeller.SELLER_NAME));
    for (const { id, number } of calls.reads['/v1/allowances'].items) {
      const slip = await textOf(`/v1/allowances/${id}/slip.pdf`);
      expect.soft(slip, number).toContain(unspaced(sentAs('G0401', number).SELLER_NAME));
    }
  });

  it('keeps them in mail that was still queued', async () => {
    const sink = await openMailSink();
    const { upgrade } = await restoreReleasedShop();
    const shop = await upgrade({ ...sink.env, ...RENAMED });
    await shop.listen();
    const mail = () => sink.mails.find(({ subject }) => subject.includes(oldOrder('taken').number));
    await expect.poll(mail).toBeDefined();
    expect(mail().subject).toContain(settings.SELLER_NAME);
    expect(mail().text).toContain(settings.SELLER_ADDRESS);
  });
});
