import { expect, test } from './support/fixtures';
import { openInsights } from './support/insights';

test.use({ workspaceOptions: { demo: true } });

test('acceptance check 12: sorting by saves puts the most saved post first', async ({
  page,
  openApp,
  ownerApi,
}) => {
  const { items: postsByViews } = await ownerApi.get('/posts', { sort: 'views', limit: 100 });
  const highestSaves = Math.max(...postsByViews.map((post) => post.saves));
  await openApp();
  await openInsights(page, 'Audience');
  await expect(page.getByRole('slider', { name: /^Followers chart.*over 90 days/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Saves' }).click();

  await expect(page.getByRole('link').first()).toHaveAccessibleName(
    new RegExp(`^1\\. .* ${highestSaves.toLocaleString('en-US')} saves$`),
  );
});
