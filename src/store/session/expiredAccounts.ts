import type { Services } from '@/services/Services';

import { createSecureList } from './createSecureList';

/** An account whose token the server rejected, and whose data is still on the device. */
export interface ExpiredAccount {
  id: string;
  email: string;
  /** Set when the server lost the account in a restore. Registering with it creates an account with `id`. */
  recoveryToken?: string;
}

const expiredAccounts = createSecureList<ExpiredAccount>('expiredAccounts');

export async function readLastExpiredAccount(services: Services): Promise<ExpiredAccount | null> {
  return (await expiredAccounts.readItems(services)).at(-1) ?? null;
}

export function addExpiredAccount(services: Services, account: ExpiredAccount): Promise<void> {
  return expiredAccounts.updateItems(services, (accounts) => [...accounts, account]);
}

export function removeExpiredAccount(services: Services, userId: string): Promise<void> {
  return expiredAccounts.updateItems(services, (accounts) => accounts.filter(({ id }) => id !== userId));
}

export function clearExpiredAccounts(services: Services): Promise<void> {
  return expiredAccounts.updateItems(services, () => []);
}
