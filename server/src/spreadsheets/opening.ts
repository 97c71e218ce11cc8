import { badFile, type Sheet } from './sheet';

// Each reader is loaded when it is needed, since loading all takes longer than reading most files.

const startsWith = (file: Buffer, hex: string): boolean => file.toString('hex', 0, 4) === hex;
const isZip = (file: Buffer): boolean => startsWith(file, '504b0304');
const isPdf = (file: Buffer): boolean => startsWith(file, '25504446');

/** Office's older container, which holds an .xls workbook or an encrypted XLSX one. */
const isCompound = (file: Buffer): boolean => startsWith(file, 'd0cf11e0');

export const isLocked = async (file: Buffer): Promise<boolean> =>
  isCompound(file) && (await import('officecrypto-tool')).isEncrypted(file);

/** The sheets of a CSV or XLSX file. Call it in a thread with limits. */
export async function openSheets(file: Buffer, maxUnpackedMegabytes: number): Promise<Sheet[]> {
  if (isPdf(file)) throw badFile('pdf');
  if (isCompound(file)) throw badFile((await isLocked(file)) ? 'locked' : 'old_workbook');
  return isZip(file)
    ? (await import('./xlsx/workbook')).openWorkbook(file, maxUnpackedMegabytes)
    : (await import('./text')).openText(file);
}
