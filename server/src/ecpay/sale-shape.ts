import { ZERO_TAX_REASONS, type CarrierType, type ZeroTaxReason } from '@einvoice/core/api/invoice';
import Joi from 'joi';
import { oneOf, queryText, type Shape } from '../http/shapes';
import { itemsShape, type Item } from './items';

export const CARRIER_CODES: Partial<Record<CarrierType, string>> = {
  member: '1',
  citizen: '2',
  mobile: '3',
};

export interface SaleData {
  RelateNumber: string;
  ProductServiceID?: string;
  CustomerID?: string;
  CustomerIdentifier?: string;
  CustomerName?: string;
  CustomerAddr?: string;
  CustomerPhone?: string;
  CustomerEmail?: string;
  Print?: string;
  Donation?: string;
  LoveCode?: string;
  CarrierType?: string;
  CarrierNum?: string;
  InvType?: string;
  TaxType: string;
  ClearanceMark?: string;
  ZeroTaxRateReason?: ZeroTaxReason;
  SalesAmount: number;
  TaxAmount?: number;
  vat?: string;
  InvoiceRemark?: string;
  Items: Item[];
}

const flag = oneOf(['0', '1']);

export const saleShape: Shape<SaleData> = {
  RelateNumber: Joi.string().required(),
  ProductServiceID: Joi.string(),
  CustomerID: queryText,
  CustomerIdentifier: Joi.string(),
  CustomerName: Joi.string(),
  CustomerAddr: Joi.string(),
  CustomerPhone: queryText,
  CustomerEmail: Joi.string(),
  Print: flag,
  Donation: flag,
  LoveCode: Joi.string(),
  CarrierType: oneOf(Object.values(CARRIER_CODES)),
  CarrierNum: Joi.string(),
  InvType: Joi.string(),
  TaxType: oneOf(['1', '2', '3', '4', '9']).required(),
  ClearanceMark: Joi.string(),
  ZeroTaxRateReason: oneOf(ZERO_TAX_REASONS),
  SalesAmount: Joi.number().required(),
  TaxAmount: Joi.number(),
  vat: flag,
  InvoiceRemark: Joi.string(),
  Items: itemsShape,
};
