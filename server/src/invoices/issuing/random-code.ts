import { randomInt } from 'node:crypto';

/** Never 0000: the code doubles as a consumer's name in the XML, where zeros alone are refused. */
export function randomCode(except?: string): string {
  const code = String(randomInt(1, 10_000)).padStart(4, '0');
  return code === except ? randomCode(except) : code;
}
