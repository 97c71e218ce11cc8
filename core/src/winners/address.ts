import type { PostalAddress } from '../api/winner';
import { FieldErrors } from '../field-errors';
import { characterCount, tidyCode } from '../text';

export const ADDRESS_LIMITS = { recipient: 60, address: 150, phone: 30 };

/** Where a winner's proof is to be posted. */
export function acceptAddress(request: PostalAddress): PostalAddress {
  const errors = new FieldErrors();
  const line = (field: 'recipient' | 'address'): string =>
    errors.requiredText(
      field,
      request[field].replace(/\s+/g, ' ').trim(),
      ADDRESS_LIMITS[field],
      characterCount,
    );
  const address = {
    recipient: line('recipient'),
    address: line('address'),
    phone: errors.optionalText(
      'phone',
      tidyCode(request.phone ?? ''),
      ADDRESS_LIMITS.phone,
      characterCount,
    ),
  };
  if (address.address.includes('@'))
    errors.add('address', 'invalid_format', 'Must be a postal address.');
  errors.refuseAny();
  return address;
}
