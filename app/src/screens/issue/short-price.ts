import { formatMoney } from '../../ui';

/** `$105` or `-$20`, for a button. */
export const shortPrice = (price: number | string): string => formatMoney(price).replace('NT', '');
