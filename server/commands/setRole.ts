import { ROLES } from '@domain/account/types';
import { setRole } from '../account/profiles';
import { connectDatabase } from '../db/connection';
import { exitWithError } from '../processLifecycle';
import { readEnvironment } from '../settings';

async function main() {
  const [email, roleName] = process.argv
    .slice(2)
    .map(argument => argument.trim().toLowerCase());
  const role = ROLES.find(candidate => candidate === roleName);
  if (!email || !role) {
    throw new Error(`Usage: npm run role -- <email> <${ROLES.join('|')}>`);
  }
  const { DATABASE_URL } = readEnvironment();
  if (!DATABASE_URL) {
    throw new Error('DATABASE_URL is not set');
  }
  const { pool, db } = connectDatabase(DATABASE_URL);
  if (!(await setRole(db, email, role))) {
    throw new Error(`No account is registered with the address ${email}`);
  }
  await pool.end();
  console.log(`${email} now has the role ${role}`);
}

main().catch(exitWithError);
