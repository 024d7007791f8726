import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode accented letters.
const UNICODE_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

/** Takes as long for a missing `passwordHash`, so timing reveals no accounts. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
