import { expect } from '@playwright/test';

import { clickButton } from './controls';

export const getConversationRow = (page, handle) =>
  page.getByRole('button', { name: `${handle}, ` }).filter({ visible: true });

export const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });

export const getMessage = (page, text) => page.getByRole('article').filter({ hasText: text });

export async function openInbox(page) {
  await page.getByRole('tab', { name: /^Inbox/ }).click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
}

export async function openConversation(page, handle) {
  await openInbox(page);
  await getConversationRow(page, handle).click();
  await expect(getComposer(page)).toBeVisible();
}

export async function sendReply(page, text) {
  await getComposer(page).fill(text);
  await clickButton(page, 'Send');
}

/** Resolves to the texts of the DMs that the stand-in network has received, oldest first. */
export async function listSentTexts(instagram) {
  return (await instagram.listSentMessages()).map(({ text }) => text);
}
