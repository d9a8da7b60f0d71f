import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { StageEditorScreen } from '../../../src/features/stages/screens/StageEditorScreen';
import {
  buildPage,
  createErrorResponse,
  createNetworkError,
  createPendingResponse,
  mockRoute,
  pressButton,
  renderScreen,
  setIsOnline,
} from '../../support';
import { BOUGHT, buildStage, DM_SENT, EMAIL_GIVEN, FREEBIE_OPENED, HOT, STAGES } from './builders';

const STAGES_WITH_HOT_LEADS = STAGES.map((stage) =>
  stage === HOT ? { ...HOT, leadCount: 12 } : stage,
);

async function renderEditor(stages = STAGES_WITH_HOT_LEADS) {
  mockRoute('GET /stages', buildPage(stages));
  await renderScreen(StageEditorScreen);
  await screen.findByText('Hot');
}

async function submitNewStage(name) {
  await pressButton('Add stage');
  fireEvent.changeText(screen.getByLabelText('Stage name'), name);
  await pressButton('Add');
}

test('only custom stages can be edited', async () => {
  await renderEditor();

  expect(screen.getByRole('button', { name: 'Hot, 12 leads' })).toBeEnabled();
  expect(screen.getByText('DM sent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^DM sent/ })).toBeNull();
});

describe('adding', () => {
  test('shows the new stage and closes the sheet', async () => {
    await renderEditor();
    mockRoute('POST /stages', ({ body }) => {
      const stage = buildStage(body);
      mockRoute('GET /stages', buildPage([...STAGES, stage]));
      return stage;
    });

    await submitNewStage('Call booked');

    expect(await screen.findByRole('button', { name: 'Call booked, 0 leads' })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByLabelText('Stage name')).not.toBeOnTheScreen());
  });

  test.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(31), 'Use at most 30 characters'],
    ['hot', 'You already have a stage with this name'],
  ])('explains the rejected name "%s" and keeps it', async (name, message) => {
    mockRoute('POST /stages', createErrorResponse(422, 'stage_name_taken'));
    await renderEditor();

    await submitNewStage(name);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Stage name')).toHaveDisplayValue(name, { normalizer: String });
  });

  test('asks before discarding a typed name', async () => {
    await renderEditor();
    await pressButton('Add stage');
    fireEvent.changeText(screen.getByLabelText('Stage name'), 'Call booked');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('is disabled and explained at 12 custom stages', async () => {
    const customStages = Array.from({ length: 11 }, (_, index) =>
      buildStage({ name: `Week ${index}` }),
    );

    await renderEditor([...STAGES, ...customStages]);

    expect(screen.getByRole('button', { name: 'Add stage' })).toBeDisabled();
    expect(screen.getByText(/up to 12 stages of your own/)).toBeOnTheScreen();
  });
});

test('renaming sends the new name', async () => {
  const requests = mockRoute(`PATCH /stages/${HOT.id}`, HOT);
  await renderEditor();
  await pressButton(/^Hot,/);
  await pressButton('Rename');

  fireEvent.changeText(screen.getByLabelText('Stage name'), 'Warm');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('Stage name')).not.toBeOnTheScreen());
  expect(requests[0].body).toEqual({ name: 'Warm' });
});

describe('reordering', () => {
  test('is available as an accessibility action', async () => {
    const requests = mockRoute('PUT /stages/order', buildPage([]));
    await renderEditor();

    fireEvent(screen.getByRole('button', { name: /^Hot,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(requests[0].body.stageIds).toEqual(
      [DM_SENT, EMAIL_GIVEN, HOT, FREEBIE_OPENED, BOUGHT].map((stage) => stage.id),
    );
  });

  test('reports a concurrent change', async () => {
    mockRoute('PUT /stages/order', createErrorResponse(422, 'stages_changed'));
    await renderEditor();

    await pressButton(/^Hot,/);
    await pressButton('Move down');

    expect(await screen.findByText(/A teammate just changed the stages/)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function openDeleteSheet(stages) {
    await renderEditor(stages);
    await pressButton(/^Hot,/);
    await pressButton('Delete');
  }

  test('sends the chosen destination', async () => {
    const requests = mockRoute(`DELETE /stages/${HOT.id}`, null);
    await openDeleteSheet();

    fireEvent.press(screen.getByRole('radio', { name: 'Email given' }));
    await pressButton('Move 12 leads and delete');

    expect(await screen.findByText('Hot deleted')).toBeOnTheScreen();
    expect(requests[0].query).toEqual({ moveToStageId: EMAIL_GIVEN.id });
  });

  test('asks for no destination when the stage is empty', async () => {
    await openDeleteSheet(STAGES);

    expect(screen.getByRole('button', { name: 'Delete stage' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('shows a failure in the sheet', async () => {
    mockRoute(`DELETE /stages/${HOT.id}`, createNetworkError);
    await openDeleteSheet();

    await pressButton('Move 12 leads and delete');

    expect(await screen.findByText(/Couldn't reach Leadlight/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    mockRoute('GET /stages', createPendingResponse);

    await renderScreen(StageEditorScreen);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('offers Retry after a failed load', async () => {
    mockRoute('GET /stages', createErrorResponse(500, 'server_error'));

    await renderScreen(StageEditorScreen);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('disables editing while offline', async () => {
    await renderEditor();

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Add stage' })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Hot,/ })).toBeDisabled();
  });
});
