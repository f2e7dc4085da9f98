import {hash, verify} from '@node-rs/argon2';

/** Returns an Argon2id hash. Unicode normalisation makes a password the same from any keyboard. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

/** Takes as long for a missing `passwordHash` as for a wrong password, so timing does not reveal accounts. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize());
}
