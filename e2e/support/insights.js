/** Opens the Insights tab on `sectionName`, which is "Income" or "Audience". */
export async function openInsights(page, sectionName) {
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('tab', { name: sectionName }).click();
}
