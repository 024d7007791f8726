import { addYears } from 'date-fns/addYears';
import { insertProfile, patchProfile } from '../../server/account/profiles';
import type { Services } from '../../server/services';

export const TEST_PASSWORD = 'lovage-dev';

export const TEST_ACCOUNTS = [
  { email: 'member@lovage.test' },
  {
    email: 'plus@lovage.test',
    entitlementPeriod: 'yearly',
    entitlementExpiresAt: addYears(new Date(), 1).toISOString(),
  },
  { email: 'editor@lovage.test', role: 'editor' },
  { email: 'support@lovage.test', role: 'support' },
] as const;

export async function createTestAccounts({ db }: Services): Promise<void> {
  for (const { email, ...fields } of TEST_ACCOUNTS) {
    const row = await insertProfile(db, { email, password: TEST_PASSWORD });
    if (row) {
      await patchProfile(db, row.uid, fields);
    }
  }
}
