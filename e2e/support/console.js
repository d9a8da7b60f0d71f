import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { getTestStackSettings, PROJECT_ROOT } from '../../dev/scripts/stackSettings';
import { clickButton } from './controls';

const stack = getTestStackSettings();

// The session cookie and the passkeys belong to localhost, not to 127.0.0.1.
const SERVER_URL = `http://localhost:${stack.environment.API_PORT}`;

export const CONSOLE_URL = `${SERVER_URL}/console`;
export const NEW_PASSWORD = 'rye and spelt at dawn';

export function createEmail(localPart) {
  return `${localPart}.${randomUUID().slice(0, 6)}@example.com`;
}

export async function openConsole(page, email, pagePath = '') {
  await page.goto(`${SERVER_URL}/dev/console?email=${email}`);
  await page.goto(`${CONSOLE_URL}${pagePath}`);
}

/** Runs `flask accounts <command> <email>` against the test stack, as an operator would. */
export async function runAccountCommand(command, email) {
  await promisify(execFile)('.venv/bin/flask', ['--app', 'dev.wsgi', 'accounts', command, email], {
    cwd: path.join(PROJECT_ROOT, 'server'),
    env: stack.environment,
  });
}

export async function waitForMailedLink(listMail, email, subjectPattern) {
  const findMail = async () =>
    (await listMail(email)).findLast(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findMail).toBeDefined();
  return (await findMail()).text.match(/http\S+/)[0];
}

/** Resolves to a function that removes the authenticator, as if its device were lost. */
export async function addVirtualAuthenticator(cdpSession, options) {
  await cdpSession.send('WebAuthn.enable');
  const { authenticatorId } = await cdpSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      ...options,
    },
  });
  return () => cdpSession.send('WebAuthn.removeVirtualAuthenticator', { authenticatorId });
}

export async function acceptInvitation(page, link, name) {
  await page.goto(link);
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD);
  await clickButton(page, 'Create my passkey');
}

export async function inviteMember(page, email) {
  await page.goto(`${CONSOLE_URL}/workspace`);
  await page.getByLabel('Invite by email').fill(email);
  await clickButton(page, 'Send invitation');
}
