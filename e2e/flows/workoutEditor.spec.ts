import { expect, type Page } from '@playwright/test';

import { test } from '../support/appFixture';

async function dragStep(page: Page, stepIndex: number, offsetY: number) {
  const handle = page.getByTestId(`step-handle-${stepIndex}`);
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  // The card follows the pointer only after its activation animation.
  await page.waitForTimeout(600);
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test.beforeEach(async ({ app }) => {
  await app.openHome();
  await app.openTab('Workouts');
  await app.pressButton('New workout');
  await app.enterText('Name', 'Tuesday 250s');
});

test('a dragged step keeps its new position after saving and reloading', async ({ app, page }) => {
  await dragStep(page, 0, 150);
  await expect(page.getByRole('button', { name: /^Step 3: Warm-up/ })).toBeVisible();

  await app.pressButton('Save');
  await app.waitForText('Duplicate to My workouts');
  await page.reload();
  await app.openTab('Workouts');
  await app.selectOption('My workouts');
  await app.pressButton(/^Tuesday 250s/);

  await expect(page.getByText(/^(Warm-up|Work|Cool-down)$/)).toHaveText([
    'Work',
    'Cool-down',
    'Warm-up',
  ]);
});

test('Save scrolls to an invalid step far down a repeat', async ({ app }) => {
  await app.pressButton('Add rest step');
  await app.pressButton('Repeat');
  await app.selectOption('8');
  await app.pressButton('Repeat 8 times');
  await app.pressButton(/^Step 15:/);
  await app.enterText('Step time', '2');
  await app.pressButton(/^Step 1:/);
  await expect(app.getText('Minimum 5 s')).not.toBeInViewport();

  await app.pressButton('Save');

  await expect(app.getText('Minimum 5 s')).toBeInViewport();
});
