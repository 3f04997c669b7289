import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { readSignInCode } from './api';
import { pressButton } from './recording';

export async function requestCode(page, typedEmail = `${randomUUID()}@example.com`) {
  await page.getByLabel('Email').fill(typedEmail);
  await pressButton(page, 'Send code');
  return readSignInCode(typedEmail.trim().toLowerCase());
}

export async function signIn(page, typedEmail?) {
  const code = await requestCode(page, typedEmail);
  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
}

export async function fillProfile(page, birthYear = '1996') {
  await page.getByLabel('Name', { exact: true }).fill('  Zoë  Müller ');
  await page.getByRole('radio', { name: 'Forward' }).click();
  await page.getByLabel('Year of birth').fill(birthYear);
  await page.getByRole('checkbox').click();
}

export async function chooseCityByLocation(page) {
  await pressButton(page, /^City/);
  await pressButton(page, /^Use my location/);
  await expect(page.getByRole('button', { name: 'City: London' })).toBeVisible();
}
