import type { LineRequest } from '@einvoice/core/api/invoice';
import { TAX_TYPES, type TaxType } from '@einvoice/core/api/terms';
import { MAX_DESCRIPTION_LENGTH, MAX_LINES } from '@einvoice/core/invoices/lines';
import type { StatedLine } from '@einvoice/core/invoices/stated-lines';
import Joi from 'joi';
import { queryText } from '../http/shapes';
import type { Answer } from './call';

export const TAX_CODES = { taxable: '1', zero: '2', exempt: '3', mixed: '9' };

export const taxTypeOf = (code?: string): TaxType | undefined =>
  TAX_TYPES.find((type) => TAX_CODES[type] === code);

export interface Item {
  ItemName: string;
  ItemCount: string;
  ItemWord?: string;
  ItemPrice: string;
  ItemTaxType?: string;
  ItemAmount?: string;
  ItemRemark?: string;
}

const item = Joi.object<Item, true>({
  ItemName: queryText.max(MAX_DESCRIPTION_LENGTH).required(),
  ItemCount: Joi.string().required(),
  ItemWord: queryText,
  ItemPrice: Joi.string().required(),
  ItemTaxType: Joi.string(),
  ItemAmount: Joi.string(),
  ItemRemark: queryText,
});

export const itemsShape = Joi.array().items(item).max(MAX_LINES).required();

export const readItem = (item: Item): StatedLine => ({
  description: item.ItemName,
  quantity: item.ItemCount,
  unit: item.ItemWord,
  unitPrice: item.ItemPrice,
  taxType: taxTypeOf(item.ItemTaxType),
  amount: item.ItemAmount,
});

export const toItems = (lines: LineRequest[], remarks: string[] = []): Answer[] =>
  lines.map((line, index) => ({
    ItemSeq: index + 1,
    ItemName: line.description,
    ItemCount: Number(line.quantity),
    ItemWord: line.unit ?? '',
    ItemPrice: Number(line.unitPrice),
    ItemTaxType: line.taxType ? TAX_CODES[line.taxType] : '',
    ItemAmount: line.amount,
    ItemRemark: remarks[index] ?? '',
  }));
