// With several sellers, every address names one. So a reload, Back or a pasted link finds it again.

const PARAMETER = /([?&])seller=([^&]*)/;

export const sellerIn = (address = ''): string | undefined => PARAMETER.exec(address)?.[2];

export const withoutSeller = (address: string): string => address.replace(PARAMETER, '$1');

export const withSeller = (address: string, taxId: string): string =>
  `${address}${address.includes('?') ? '&' : '?'}seller=${taxId}`;
