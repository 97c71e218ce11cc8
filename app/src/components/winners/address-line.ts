import type { PostalAddress } from '@einvoice/core/api/winner';

export const addressLine = ({ recipient, address, phone }: PostalAddress): string =>
  [recipient, address, phone].filter(Boolean).join(' · ');
