import { describe, expect, it } from 'vitest';
import { DEV_ENVIRONMENT } from '../../dev/devContext';
import { parseConfig } from '../../src/config';

const VALID_ENVIRONMENT = { ...DEV_ENVIRONMENT, DATABASE_URL: 'postgres://rondo@127.0.0.1/rondo' };

describe('parseConfig', () => {
  it.each(['DATABASE_URL', 'PUBLIC_URL', 'APP_SECRET', 'SMTP_URL', 'MAIL_FROM'])('names a missing %s', variable => {
    expect(() => parseConfig({ ...VALID_ENVIRONMENT, [variable]: undefined })).toThrow(variable);
  });

  it('names a variable that is not a number', () => {
    expect(() => parseConfig({ ...VALID_ENVIRONMENT, PORT: 'http' })).toThrow('PORT');
  });

  it('leaves the value out of the message', () => {
    const parseShortSecret = () => parseConfig({ ...VALID_ENVIRONMENT, APP_SECRET: 'short-secret' });

    expect(parseShortSecret).toThrow(/^Invalid configuration:\n {2}APP_SECRET: must have at least 32 characters$/);
  });
});
