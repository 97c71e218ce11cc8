import { Refusal } from './refusal';

export function checkFileSize(bytes: number, maxMegabytes: number): void {
  if (bytes <= maxMegabytes * 2 ** 20) return;
  throw new Refusal('too_large', `The file is larger than ${maxMegabytes} MB.`);
}
