import type { TaxType } from './terms';

export interface ProductRequest {
  /** Ignored. It is allowed so that a product can be sent back as it came. */
  id?: string;
  name: string;
  /** With tax. */
  price: number | string;
  /** Taxable when left out. */
  taxType?: TaxType | null;
  unit?: string | null;
  barcode?: string | null;
  group?: string | null;
  /** When left out, a new product goes last and a changed one stays where it is. */
  order?: number | null;
}

/** An entry of the menu. Sales never change it, and changing it changes no invoice. */
export interface Product {
  id: string;
  name: string;
  /** With tax. */
  price: number;
  taxType: TaxType;
  unit: string | null;
  barcode: string | null;
  group: string | null;
  /** Its place on the menu, the lowest first. */
  order: number;
}

export interface MenuOrder {
  /** These come first, in this order. Any others follow as they were. */
  ids: string[];
}

export type ProductDetails = Omit<Product, 'id' | 'order'>;

export interface ProductImportOptions {
  /** Only says what the file would do. */
  preview?: boolean;
}

/** A row changes the product with its barcode, or else its name. An import deletes nothing. */
export interface ProductImport {
  added: ProductDetails[];
  changed: (ProductDetails & { formerPrice: number })[];
  unchanged: number;
}

/** Changes whenever the menu does, so that a till can watch a long one cheaply. */
export interface MenuVersion {
  version: string;
}
