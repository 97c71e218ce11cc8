import { useTexts } from '../../i18n';
import { mailTexts } from './texts';

// RFC 3463's status codes. The first match counts: 5.1.7 and 5.1.8 are about the sender's address.
const CAUSES = [
  [/ 5\.(7\.\d+|1\.[78])\)$/, 'notAllowed'],
  [/ 5\.1\.\d+\)$/, 'noSuchAddress'],
  [/ [45]\.2\.2\)$/, 'mailboxFull'],
] as const;

/** Of a note such as `a@example.com (550 5.1.1)`. */
export const causeOf = (note?: string | null): (typeof CAUSES)[number][1] | undefined =>
  CAUSES.find(([codes]) => codes.test(note ?? ''))?.[1];

/** Says in words why mail did not go, if its codes tell. */
export function useCauseText(): (note?: string | null) => string | undefined {
  const { causes } = useTexts(mailTexts);
  return (note) => {
    const cause = causeOf(note);
    return cause && causes[cause];
  };
}
