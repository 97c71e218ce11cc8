/** Each role may do all that the ones before it may. */
export const ROLES = ['readonly', 'cashier', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const roleAllows = (role: Role, needed: Role): boolean =>
  ROLES.indexOf(role) >= ROLES.indexOf(needed);

interface KeyHolder {
  name: string;
  role: Role;
  /** Whether it serves all sellers. Only such a key can see or make another. */
  allSellers?: boolean;
}

export interface KeyRequest extends KeyHolder {
  /** Also gives it credentials for ECPay's interface. The server needs a `SECRET_KEY` for that. */
  ecpay?: boolean;
}

/** What a client that was written for ECPay asks for. */
export interface EcpayCredentials {
  merchantId: string;
  hashKey: string;
  hashIV: string;
}

export interface ApiKey extends KeyHolder {
  id: string;
  /** Only if it has credentials for ECPay's interface. */
  merchantId?: string;
  createdAt: string;
  lastUsedAt: string | null;
  revokedAt: string | null;
}

/** The only time that the secrets are shown. */
export interface NewKey extends KeyHolder, Partial<EcpayCredentials> {
  key: string;
}
