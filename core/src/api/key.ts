/** Each role may do all that the ones before it may. */
export const ROLES = ['readonly', 'cashier', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const roleAllows = (role: Role, needed: Role): boolean =>
  ROLES.indexOf(role) >= ROLES.indexOf(needed);

export interface KeyRequest {
  name: string;
  role: Role;
}

export interface ApiKey extends KeyRequest {
  id: string;
  createdAt: string;
  lastUsedAt: string | null;
  revokedAt: string | null;
}

/** The only time that the secret is shown. */
export interface NewKey extends KeyRequest {
  key: string;
}
