import { CODES } from '@einvoice/core/invoices/carrier';
import { hasTaxIdShape } from '@einvoice/core/tax-id';
import { tidyCode } from '@einvoice/core/text';
import Joi from 'joi';
import { aboutBarcode, aboutDonationCode, codeExists } from '../../invoices/issuing/code-check';
import { checkChecksum } from '../buyer';
import { defineCall, type Call } from '../call';
import { badInput, Fault } from '../faults';

const QUESTIONS = { mobile: aboutBarcode, donation: aboutDonationCode };

/**
 * With no check set up, any well-formed code passes, as it does when we issue. One client would
 * otherwise refuse every buyer who has one.
 */
const codeCheck = (field: string, kind: keyof typeof QUESTIONS): Call =>
  defineCall<Record<string, string>>(
    'readonly',
    { [field]: Joi.string().required() },
    async ({ context: { settings, log } }, data) => {
      const code = tidyCode(data[field] ?? '');
      if (!CODES[kind].pattern.test(code)) return { IsExist: 'N' };
      if (!settings.codeCheck) {
        return { IsExist: 'Y', RtnMsg: '格式正確。伺服器未設定 CODE_CHECK_URL，沒有向財政部查證' };
      }
      const exists = await codeExists(settings.codeCheck, QUESTIONS[kind](code)).catch(
        (err: Error) => {
          log.warn({ err }, 'A code was not checked');
          throw new Fault(9000001, '向財政部查證失敗，暫時不能確認這個號碼。');
        },
      );
      return { IsExist: exists ? 'Y' : 'N' };
    },
  );

/** We know only the seller's own customers. */
const GetCompanyNameByTaxID = defineCall<{ UnifiedBusinessNo: string }>(
  'readonly',
  { UnifiedBusinessNo: Joi.string().required() },
  async ({ context }, { UnifiedBusinessNo }) => {
    const taxId = tidyCode(UnifiedBusinessNo);
    if (!hasTaxIdShape(taxId)) throw badInput('UnifiedBusinessNo 必須是 8 位數字。');
    checkChecksum(taxId);
    const name = (await context.store.customers.find(taxId))?.name;
    if (name) return { CompanyName: name };
    return { RtnCode: 7, RtnMsg: '查無公司名稱，仍可繼續開立。', CompanyName: '' };
  },
);

export const checkCalls = {
  CheckBarcode: codeCheck('BarCode', 'mobile'),
  CheckLoveCode: codeCheck('LoveCode', 'donation'),
  GetCompanyNameByTaxID,
};
