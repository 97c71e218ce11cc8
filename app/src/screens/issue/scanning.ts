import type { CarrierType } from '@einvoice/core/api/invoice';
import { isCarrierCode, kindOfCode } from '@einvoice/core/invoices/carrier';
import { findByBarcode } from '@einvoice/core/products/barcode';
import { tidyCode } from '@einvoice/core/text';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { get, type FieldPath } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { useKeyboardScanner } from '../../keyboard/scanner';
import { useMenu } from '../../queries/products';
import { useDevice } from '../../state';
import { takeScannedCodes } from '../../state/scanned-code';
import { toast } from '../../ui';
import { useCarrierNotes } from './carrier-notes';
import { copyOf, type SaleValues } from './values';
import { takeCode } from './edits';
import { goToSearch, showNote, showSale, useFeedback } from './feedback';
import { applyEdit, FIRST_PRICE, useSaleForm, useSaleRules } from './form';
import { useAddProduct } from './menu/adding';
import { hasBarcodes } from './menu/products';
import { ShownMenu } from './menu/steady-menu';
import { dropUnknownCode, showUnknownCode } from './menu/unknown-codes';
import { texts } from './texts';
import { useTillStore } from './till';

const FIGURE_FIELD = /\.(unitPrice|quantity)$/;
const TEXT_FIELD = /(\.description|^remark|^orderId|^memberId)$/;
const FIGURE = /^-?\d{0,7}(,\d{3})*(\.\d*)?$/;
const PRODUCT_BARCODE = /^\d{12,14}$/;
const DIGITS = /^\d+$/;

/** Whether a code that is no product's is meant for the field that it landed in. */
function belongsIn(field: string, code: string, scansProducts: boolean): boolean {
  const kind = kindOfCode(code);
  // A shop's own item, order and member numbers look like donation codes.
  if (TEXT_FIELD.test(field)) return !kind || kind === 'donation';
  if (kind || (field === 'search' && scansProducts)) return false;
  if (FIGURE_FIELD.test(field)) return !scansProducts && FIGURE.test(code);
  return !PRODUCT_BARCODE.test(code);
}

interface Codes {
  /** Whether the menu has barcodes. Until it has been read, it may have. */
  scansProducts: boolean;
  isProduct: (code: string) => boolean;
  /** Puts a product, a carrier or a donation on the form. False for a code that is none of them. */
  take: (code: string, meantAsDonation?: boolean) => boolean;
  refuse: (code: string) => void;
}

export function useCodes(): Codes {
  const t = useTexts(texts);
  const notes = useCarrierNotes();
  const form = useSaleForm();
  const rules = useSaleRules();
  const till = useTillStore();
  const addProduct = useAddProduct();
  const shown = use(ShownMenu);
  const latest = useMenu().data;
  const scansProducts = !latest || hasBarcodes(latest);
  // A scan charges what the product's button shows, and also finds one that has no button yet.
  const productOf = (code: string) => findByBarcode(shown, code) ?? findByBarcode(latest, code);

  function takeCarrier(code: string, kind: CarrierType): void {
    const before = copyOf(form.getValues());
    const edit = takeCode(before, code, rules);
    if (!edit) return notes.notForBusiness(kind);
    applyEdit(form, edit);
    notes.anyReplaced(before, edit);
  }

  return {
    scansProducts,
    isProduct: (code) => Boolean(productOf(code)),
    take(code, meantAsDonation) {
      const product = productOf(code);
      const kind = kindOfCode(code);
      const { carrierType, donationCode } = form.getValues();
      const awaitsDonation = meantAsDonation || (carrierType === 'donation' && !donationCode);
      // The label of a product that is missing from the menu must not give the invoice away.
      const doubtful = kind === 'donation' && scansProducts && !awaitsDonation;
      if (!product && (!kind || doubtful)) return false;
      dropUnknownCode(form, tidyCode(code));

      // It may be this customer's or the next one's. A toast is still there over the result.
      if (till.getState().sending) toast(t.scannedTooLate);
      else if (product) addProduct(product);
      else if (kind) takeCarrier(code, kind);
      return true;
    },
    refuse(code) {
      if (scansProducts) showUnknownCode(form, tidyCode(code));
      else showNote({ text: t.notACarrier });
    },
  };
}

/** Gives the function that takes what the camera reads, and says whether the camera is done. */
export function useCameraCode(meantAsDonation = false): (code: string) => boolean {
  const { scansProducts, take, refuse } = useCodes();
  return (code) => {
    if (take(code, meantAsDonation)) return true;
    // Anything else, such as a QR code on the packet, may only have been in the way.
    const isBarcode = scansProducts && DIGITS.test(code);
    if (isBarcode) refuse(code);
    return isBarcode;
  };
}

/** Takes a keyboard scanner's codes, and undoes what they typed into the focused field. */
export function useSaleScanner(): void {
  const t = useTexts(texts);
  const { subscribe, getValues, setValue, setFocus } = useSaleForm();
  const { scansProducts, isProduct, take, refuse } = useCodes();
  const opensOnSearch = hasBarcodes(use(ShownMenu));
  const { hasScreenKeyboard } = useDevice();
  const till = useTillStore();
  const typedInto = useRef<string>(undefined);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type }) {
          if (type === 'change') typedInto.current = name;
        },
      }),
    [subscribe],
  );

  const takeEarlierScan = useEffectEvent((code: string) => {
    const { lastIssued, sending, reissues } = till.getState();
    if (!take(code)) return refuse(code);
    // A code that was not taken has had its own answer.
    if (sending || useFeedback.getState().note) return;
    if (isProduct(code)) {
      if (reissues.length > 0) toast(t.scannedForReissue);
      return;
    }
    // It may be the next customer's, or the last one may have found their barcode too late.
    if (reissues.length > 0) showNote({ text: t.scannedForReissue, hint: t.notTheNextSale });
    else if (lastIssued?.carrierType === 'none') {
      showNote({ text: t.scannedForThisSale, hint: t.notOnLastSale(lastIssued.number) });
    }
  });
  useEffect(() => {
    for (const code of takeScannedCodes()) takeEarlierScan(code);
  }, []);

  useKeyboardScanner({
    snapshot() {
      typedInto.current = undefined;
      return copyOf(getValues());
    },
    onCode(code, before) {
      const field = typedInto.current as FieldPath<SaleValues> | undefined;
      // After a scanner has stuttered, this is only the end of the code. The search has it whole.
      const searched = field === 'search' ? getValues(field) : code;
      if (searched !== code && (isProduct(searched) || isCarrierCode(searched))) return false;
      if (field && !isProduct(code) && belongsIn(field, code, scansProducts)) return false;
      if (field) setValue(field, get(before, field), { shouldValidate: true });
      if (!take(code, field === 'donationCode' && !before.donationCode)) refuse(code);
      // A product folds the line that was open, whose field would take the focus away with it.
      else if (isProduct(code) && field?.startsWith('items.') && !hasScreenKeyboard) goToSearch();
      return true;
    },
    // Without its first digit, a price of 105 would be 5.
    onTypedAhead(text) {
      const field = opensOnSearch ? 'search' : FIRST_PRICE;
      if (!(opensOnSearch || FIGURE.test(text)) || getValues(field)) return;
      setValue(field, text);
      // If the text is the start of a code, this is the field to put back.
      typedInto.current = field;
      showSale(!opensOnSearch);
      setFocus(field);
    },
  });
}
