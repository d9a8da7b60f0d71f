import { fireEvent, screen } from '@testing-library/react-native';

import { LeadsScreen } from '../../../src/features/leads/screens/LeadsScreen';
import { ROUTES } from '../../../src/navigation/routes';
import {
  buildConnections,
  createErrorResponse,
  createPendingResponse,
  mockRoute,
  pressButton,
  renderScreen,
  setIsOnline,
} from '../../support';
import { HOT } from '../stages/builders';
import { findLead, findTab, getChip, queryLead, renderLeads } from './leadsPage';
import { buildLead, mockPipelineServer } from './pipelineServer';

describe('a card', () => {
  test('shows the handle, tags, last event, source and age', async () => {
    await renderLeads([
      buildLead('nora.bakes', {
        ageMinutes: 4,
        source: 'comment_keyword',
        keyword: 'GUIDE',
        tags: ['baker', 'rye', 'vip'],
        lastEvent: { type: 'dm', summary: 'Opening DM queued', detail: null },
      }),
    ]);

    for (const text of ['nora.bakes', 'baker +2', 'Opening DM queued', 'Commented GUIDE', '4m']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('opens its contact', async () => {
    const lead = buildLead('nora.bakes');
    const { getCurrentRoute } = await renderLeads([lead]);

    fireEvent.press(queryLead('nora.bakes'));

    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.CONTACT,
      params: { contactId: lead.contactId },
    });
  });

  test('disables its chips while offline', async () => {
    await renderLeads([buildLead('nora.bakes')]);

    await setIsOnline(false);

    expect(getChip('nora.bakes', 'Hot')).toBeDisabled();
  });
});

describe('navigation', () => {
  test('a tab shows the leads of its stage', async () => {
    await renderLeads([buildLead('nora.bakes'), buildLead('theo.makes', { stageId: HOT.id })]);

    fireEvent.press(await findTab('Hot, 1'));

    expect(await findLead('theo.makes')).toBeOnTheScreen();
    expect(queryLead('nora.bakes')).toBeNull();
  });

  test('the stageId param selects the opening stage', async () => {
    await renderLeads([buildLead('theo.makes', { stageId: HOT.id })], {
      params: { stageId: HOT.id },
    });

    expect(await findTab('Hot, 1')).toBeSelected();
  });

  test('an unknown stageId opens the first stage', async () => {
    await renderLeads([buildLead('nora.bakes')], { params: { stageId: 'deleted-stage' } });

    expect(await findTab('DM sent, 1')).toBeSelected();
  });

  test.each([
    ['Search', ROUTES.SEARCH],
    ['Edit stages', ROUTES.STAGE_EDITOR],
  ])('the %s button opens %s', async (label, routeName) => {
    const { getCurrentRoute } = await renderLeads([buildLead('nora.bakes')]);

    await pressButton(label);

    expect(getCurrentRoute().name).toBe(routeName);
  });
});

describe('filters', () => {
  const leads = [
    buildLead('nora.bakes', { source: 'story_reply' }),
    buildLead('theo.makes', { ageMinutes: 9, tags: ['vip'] }),
  ];

  async function filterBySource(label) {
    await pressButton('Filter');
    fireEvent.press(screen.getByLabelText(label));
    await pressButton(/^Show \d/);
  }

  test('a source narrows the cards and the counts', async () => {
    await renderLeads(leads);

    await filterBySource('Story reply');

    expect(await findTab('DM sent, 1')).toBeOnTheScreen();
    expect(await findLead('nora.bakes')).toBeOnTheScreen();
    expect(queryLead('theo.makes')).toBeNull();
  });

  test('an active filter is removed by its chip', async () => {
    await renderLeads(leads);
    await filterBySource('Story reply');

    await pressButton('Remove filter Story reply');

    expect(await findLead('theo.makes')).toBeOnTheScreen();
  });

  test('no match offers to clear the filters', async () => {
    await renderLeads(leads);
    await filterBySource('Website sign-up');
    expect(await screen.findByText('No matching leads')).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(await findTab('DM sent, 2')).toBeOnTheScreen();
  });

  test('a tag beyond the first twelve is found by search', async () => {
    const tags = [...Array.from({ length: 12 }, (_, index) => `tag ${index}`), 'workshop'];
    await renderLeads([buildLead('nora.bakes', { tags })]);
    await pressButton('Filter');

    fireEvent.changeText(await screen.findByLabelText('Search tags'), 'work');

    expect(await screen.findByLabelText('workshop')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    mockRoute('GET /stages', createPendingResponse);

    await renderScreen(LeadsScreen);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('shows "No leads yet" in an empty workspace', async () => {
    mockPipelineServer([]);

    await renderScreen(LeadsScreen);

    expect(await screen.findByText('No leads yet')).toBeOnTheScreen();
  });

  test('points to the web when Instagram is not connected', async () => {
    mockPipelineServer([]);
    mockRoute('GET /connections', buildConnections({ social: { status: 'not_connected' } }));

    await renderScreen(LeadsScreen);

    expect(await screen.findByText('Connect Instagram')).toBeOnTheScreen();
  });

  test('an empty stage links to a stage that has leads', async () => {
    mockPipelineServer([buildLead('theo.makes', { stageId: HOT.id })]);
    await renderScreen(LeadsScreen);
    expect(await screen.findByText('No leads in DM sent')).toBeOnTheScreen();

    await pressButton('See 1 lead in Hot');

    expect(await findLead('theo.makes')).toBeOnTheScreen();
  });

  test.each(['/stages', '/leads'])('Retry recovers from a failed GET %s', async (path) => {
    mockPipelineServer([]);
    mockRoute(`GET ${path}`, createErrorResponse(500, 'server_error'));
    await renderScreen(LeadsScreen);
    await screen.findByText("Couldn't load your leads");
    mockPipelineServer([buildLead('nora.bakes')]);

    await pressButton('Retry');

    expect(await findLead('nora.bakes')).toBeOnTheScreen();
  });

  test('says so when offline with nothing cached', async () => {
    await renderScreen(LeadsScreen, { isOnline: false });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});
