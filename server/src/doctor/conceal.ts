import { unescape } from 'node:querystring';
import type { Finding } from '@einvoice/core/api/setup';
import type { Settings } from '../settings';

function secretsOf({ databaseUrl, turnkey, mail, codeCheck }: Settings): string[] {
  const passwords = [databaseUrl, turnkey.databaseUrl, mail?.smtpUrl, codeCheck?.url]
    .map((url) => URL.parse(url ?? '')?.password ?? '')
    .flatMap((password) => [password, unescape(password)]);
  return [...passwords, codeCheck?.appId ?? ''].filter(Boolean);
}

/** Another program's error may quote what we gave it. */
export const conceal = (text: string, environment: Settings): string =>
  secretsOf(environment).reduce((rest, secret) => rest.replaceAll(secret, '***'), text);

export function concealIn(finding: Finding, environment: Settings): Finding {
  const { cause } = finding.params;
  if (!cause) return finding;
  const safe = conceal(cause, environment);
  return {
    ...finding,
    params: { ...finding.params, cause: safe },
    text: finding.text.replace(cause, () => safe),
  };
}
