import { screen, within } from '@testing-library/react-native';

import { LeadsScreen } from '../../../src/features/leads/screens/LeadsScreen';
import { renderScreen } from '../../support';
import { mockPipelineServer } from './pipelineServer';

const matchSummary = (handle) => new RegExp(`^${handle},`);

export const queryLead = (handle) => screen.queryByLabelText(matchSummary(handle));

export const findLead = (handle) => screen.findByLabelText(matchSummary(handle));

export const findTab = (name) => screen.findByRole('tab', { name });

export function getChip(handle, stageName) {
  return within(screen.getByLabelText(handle)).getByRole('button', {
    name: `Move to ${stageName}`,
  });
}

/** Renders Leads and waits for the first of `leads`, which must be in the opening stage. */
export async function renderLeads(leads, options) {
  const server = mockPipelineServer(leads);
  const view = await renderScreen(LeadsScreen, options);
  await findLead(leads[0].contact.handle);
  return { server, ...view };
}
