import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as 43 URL-safe characters. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
