import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { Config } from '../../config';
import { StreamGatewayError } from '../../gateways/streamGateway';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

function deriveKey(config: Config): Buffer {
  return Buffer.from(hkdfSync('sha256', config.APP_SECRET, '', 'youtube-refresh-token-v1', 32));
}

/** Returns the IV, authentication tag and ciphertext, in Base64. */
export function encryptToken(config: Config, refreshToken: string): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(config), iv);
  const ciphertext = Buffer.concat([cipher.update(refreshToken), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
}

/** A token encrypted under an earlier APP_SECRET counts as revoked, so its owner is asked to connect again. */
export function decryptToken(config: Config, encryptedToken: string): string {
  const bytes = Buffer.from(encryptedToken, 'base64');
  const decipher = createDecipheriv(ALGORITHM, deriveKey(config), bytes.subarray(0, IV_LENGTH));
  decipher.setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
  try {
    return Buffer.concat([decipher.update(bytes.subarray(IV_LENGTH + TAG_LENGTH)), decipher.final()]).toString();
  } catch {
    throw new StreamGatewayError('YOUTUBE_GRANT_REVOKED', 'The refresh token does not decrypt with APP_SECRET');
  }
}
