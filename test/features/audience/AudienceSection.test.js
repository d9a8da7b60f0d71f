import { fireEvent, screen, within } from '@testing-library/react-native';

import { InsightsScreen } from '../../../src/features/insights/screens/InsightsScreen';
import {
  buildConnections,
  buildPage,
  createErrorResponse,
  createId,
  createPendingResponse,
  mockRoute,
  renderScreen,
} from '../../support';

const NO_FOLLOWERS = { count: null, change: null, changeDayCount: null };

function buildAudience(overrides) {
  return {
    days: [
      { date: '2027-01-08', followers: 82_000, reach: 900 },
      { date: '2027-01-09', followers: null, reach: null },
      { date: '2027-01-10', followers: 82_415, reach: 1_501 },
    ],
    followers: { count: 82_415, change: 415, changeDayCount: 2 },
    reach: { total: null, dailyAverage: 1_200.5, previousDailyAverage: 1_500, changeRatio: -0.2 },
    lastSyncedAt: new Date().toISOString(),
    ...overrides,
  };
}

function buildPost(overrides) {
  return {
    id: createId(),
    type: 'reel',
    postedAt: '2026-12-16T12:00:00Z',
    caption: 'Day-one starter',
    thumbUrl: null,
    permalink: 'https://www.instagram.com/reel/abc/',
    views: 50_000,
    saves: 9_204,
    ...overrides,
  };
}

function renderAudience({ audience = buildAudience(), posts = buildPage([]), ...options } = {}) {
  mockRoute('GET /audience', audience);
  mockRoute('GET /posts', posts);
  return renderScreen(InsightsScreen, { params: { section: 'audience' }, ...options });
}

test('shows a skeleton while loading', async () => {
  await renderAudience({ audience: createPendingResponse });

  expect(screen.getByRole('progressbar', { name: 'Loading audience' })).toBeOnTheScreen();
});

test.each([
  [
    'an error',
    { audience: createErrorResponse(500, 'server_error') },
    "Couldn't load your audience",
  ],
  ['no network', { isOnline: false }, "You're offline"],
  [
    'a pending first sync',
    { audience: buildAudience({ followers: NO_FOLLOWERS, lastSyncedAt: null }) },
    'Fetching your insights',
  ],
  [
    'no connection',
    {
      audience: buildAudience({ followers: NO_FOLLOWERS, lastSyncedAt: null }),
      workspace: { socialAccountId: null },
    },
    'Connect Instagram',
  ],
  ['no posts', {}, 'No posts yet'],
])('explains %s', async (_, options, expectedTitle) => {
  await renderAudience(options);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('asks to connect when an expired token blocks the first sync', async () => {
  mockRoute('GET /connections', buildConnections({ social: { status: 'token_expired' } }));

  await renderAudience({
    audience: buildAudience({ followers: NO_FOLLOWERS, lastSyncedAt: null }),
  });

  expect(await screen.findByText('Connect Instagram')).toBeOnTheScreen();
});

test('keeps the chart when only the posts fail', async () => {
  await renderAudience({ posts: createErrorResponse(500, 'server_error') });

  expect(await screen.findByText("Couldn't load your posts")).toBeOnTheScreen();
  expect(screen.getByText('82,415')).toBeOnTheScreen();
});

test('shows when it last synced', async () => {
  await renderAudience();

  expect(await screen.findByText('Synced with Instagram just now')).toBeOnTheScreen();
});

test('averages reach instead of summing it', async () => {
  await renderAudience();

  fireEvent.press(
    within(await screen.findByLabelText('Metric')).getByRole('tab', { name: 'Reach' }),
  );

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    /^Average daily reach chart\. 1,201\. Down 20%/,
  );
});

test('reports a missing day as a gap', async () => {
  await renderAudience();
  const chart = await screen.findByRole('adjustable');
  const event = { nativeEvent: { actionName: 'increment' } };

  fireEvent(chart, 'accessibilityAction', event);
  fireEvent(chart, 'accessibilityAction', event);

  expect(screen.getByText('No data for Sat 9 Jan')).toBeOnTheScreen();
});

test('ranks posts by the chosen metric', async () => {
  const posts = ({ query }) =>
    buildPage([buildPost({ caption: `Top by ${query.sort}\n#sourdough` })]);
  await renderAudience({ posts });

  fireEvent.press(await screen.findByRole('tab', { name: 'Saves' }));

  expect(
    await screen.findByRole('link', { name: /^1\. Top by saves, Reel.* 9,204 saves$/ }),
  ).toBeOnTheScreen();
});

test('shows a post with no caption or insights', async () => {
  await renderAudience({ posts: buildPage([buildPost({ caption: '', views: null })]) });

  expect(
    await screen.findByRole('link', { name: /Reel without a caption.* — views$/ }),
  ).toBeOnTheScreen();
});
