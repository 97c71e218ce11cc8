import { BUYER_PREFIX } from '../invoices/buyer-link';

/** The seller registers this page on the platform. */
export const ARRIVAL_PATH = `${BUYER_PREFIX}/linking`;

export const CALLBACK_PATH = `${ARRIVAL_PATH}/back`;

export const visitPath = (secret: string): string => `${ARRIVAL_PATH}/visits/${secret}`;

export const linkPath = (secret: string): string => `${ARRIVAL_PATH}/links/${secret}`;
