import { expect } from '@playwright/test';

import { test } from '../support/appFixture';

test('a first race is summarised, survives a reload and is exported', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressButton('Set up location');
  await app.pressButton('Get started');

  await app.pressButton('Race');
  await app.selectOption('500 m', 'Distance');
  await app.pressButton('Start');
  await app.configureSimulator({ timeScale: 20 });
  await app.waitForText('Personal best');
  await app.configureSimulator({ timeScale: 1 });
  await expect(page.getByLabel(/^Split at/)).toHaveCount(5);
  const finishTime = await app.getText(/^\d:\d\d\.\d$/).innerText();

  await page.reload();
  await app.openTab('History');
  await app.pressButton(new RegExp(finishTime));
  await expect(page.getByLabel(/^Split at/)).toHaveCount(5);

  await app.pressButton('Export PDF');
  const report = page.frameLocator('iframe[title="Report"]');
  await expect(report.getByText(finishTime).first()).toBeVisible();
  await expect(report.locator('tbody tr')).toHaveCount(5);
  await expect(report.getByRole('figure')).toBeVisible();
});
