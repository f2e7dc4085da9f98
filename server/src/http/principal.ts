export const STAFF_ROLES = ['admin', 'dispatcher'] as const;

export type StaffRole = (typeof STAFF_ROLES)[number];
export type Role = StaffRole | 'driver' | 'customer' | 'website' | 'tracker';

/** The authenticated caller. */
export interface Principal {
  role: Role;
  /** The id of the staff member, driver, customer, API key or tracked vehicle. */
  id: string;
  tokenId: string;
}

export function isStaffRole(role: Role): role is StaffRole {
  return role === 'admin' || role === 'dispatcher';
}
