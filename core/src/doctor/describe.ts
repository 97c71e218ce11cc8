import type { Finding, FindingCode } from '../api/setup';
import type { Worded } from './definition';
import { FINDINGS } from './findings';

type ParamsOf<Code extends FindingCode> = Parameters<(typeof FINDINGS)[Code]>[0];
type Rest<Code extends FindingCode> = keyof ParamsOf<Code> extends never ? [] : [ParamsOf<Code>];

/** A server that is newer than the app may know more codes, and those come in its English. */
export function wordingsOf(finding: Finding): ReturnType<Worded> {
  const words = FINDINGS[finding.code] as Worded<string> | undefined;
  const { text, remedy } = finding;
  const sent: ReturnType<Worded>['en'] = [text, remedy ?? undefined];
  return words?.(finding.params) ?? { en: sent, zh: sent };
}

const withVerdict =
  (verdict: Finding['verdict']) =>
  <Code extends FindingCode>(code: Code, ...rest: Rest<Code>): Finding => {
    const params: Record<string, string> = rest[0] ?? {};
    const [text, remedy = null] = (FINDINGS[code] as Worded<string>)(params).en;
    return { verdict, code, params, text, remedy };
  };

export const ok = withVerdict('ok');
export const warning = withVerdict('warning');
export const fault = withVerdict('fault');
