import { expect } from '@playwright/test';

export const getStageTab = (page, stageName) =>
  page.getByRole('tab', { name: new RegExp(`^${stageName}(,|$)`) });

export const getLeadCard = (page, name) => page.getByRole('group', { name, exact: true });

/** The pressable part of a card above its chips. */
export const getLeadSummary = (page, name) => getLeadCard(page, name).getByLabel(`${name},`);

export async function openLeads(page) {
  await page.getByRole('tab', { name: 'Leads' }).click();
  await expect(page.getByRole('heading', { name: 'Leads', exact: true })).toBeVisible();
}

export async function openStageEditor(page) {
  await openLeads(page);
  await page.getByRole('button', { name: 'Edit stages' }).click();
  await expect(page.getByRole('heading', { name: 'Stages' })).toBeVisible();
}

export async function findStage(api, name) {
  const { items } = await api.get('/stages');
  return items.find((stage) => stage.name === name);
}

export async function findLead(api, handle) {
  const { items } = await api.get('/leads');
  return items.find((lead) => lead.contact.handle === handle);
}

export async function moveLeadToStage(api, lead, stageName) {
  const stage = await findStage(api, stageName);
  await api.patch(`/leads/${lead.id}`, { stageId: stage.id });
}

/** Sends a DM from each of `handles`, oldest first, and resolves to their leads. */
export async function createLeads({ instagram, ownerApi }, handles) {
  const startTime = Date.now() - handles.length * 60_000;
  for (const [index, handle] of handles.entries()) {
    const user = await instagram.createUser(handle);
    const sentAt = new Date(startTime + index * 60_000);
    await instagram.sendDirectMessage(user, 'Is the course open?', { sentAt });
  }
  const findLeads = () => Promise.all(handles.map((handle) => findLead(ownerApi, handle)));
  await expect.poll(findLeads, { timeout: 20_000 }).not.toContain(undefined);
  return findLeads();
}
