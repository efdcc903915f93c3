import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Simulator, SimulatorState } from '../../dev/simulator/createSimulator';
import type { Workout } from '../../src/domain/workout/types';

declare global {
  /** Defined in the page, so it is available only inside `page.evaluate`. */
  const simulator: Simulator;
}

/** The actions that flows and screenshots share. */
export class AppDriver {
  /** The page's warnings and errors. A test that expects one removes it. */
  readonly consoleMessages: string[] = [];

  constructor(
    readonly page: Page,
    private readonly projectName: string,
  ) {}

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async waitForText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async selectOption(name: string, groupName?: string) {
    const scope = groupName
      ? this.page.getByRole('radiogroup', { name: groupName, exact: true })
      : this.page;
    await scope.getByRole('radio', { name, exact: true }).click();
  }

  async enterText(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async holdButton(name: string) {
    await this.page.getByRole('button', { name }).click({ delay: 2000 });
  }

  async openTab(name: string) {
    await this.page.getByLabel(`${name} tab`).click();
  }

  /** Aligns `text` with the top of its scroll view, as far as the content allows. */
  async scrollToText(text: string) {
    await this.getText(text).evaluate((element) => element.scrollIntoView());
  }

  async scrollToEnd() {
    await this.page.mouse.move(160, 300);
    await this.page.mouse.wheel(0, 20_000);
  }

  /** Opens the app on Home, as after onboarding. */
  async openHome() {
    await this.page.goto('/');
    await this.waitForText('Welcome to Splitwater');
    await this.page.evaluate(() => simulator.stores.profile.completeOnboarding());
    await this.waitForText('Last races');
  }

  async configureSimulator(settings: Partial<SimulatorState>) {
    await this.page.evaluate((state) => simulator.setState(state), settings);
  }

  async loadSampleSeason() {
    await this.page.evaluate(() => simulator.loadSampleSeason());
  }

  async saveWorkout(workout: Workout) {
    await this.page.evaluate(
      (record) => simulator.stores.services.storage.workouts.saveWorkout(record),
      workout,
    );
  }

  /** Returns the lines in the order in which they were spoken. */
  getSpokenLines() {
    return this.page.evaluate(() => [...simulator.getState().spokenLines].reverse());
  }

  async captureScreenshot(name: string) {
    // Toasts and layout measurements are driven by JavaScript, which Playwright cannot skip.
    await this.page.waitForTimeout(400);
    await this.page.screenshot({
      path: `screenshots/${this.projectName}/${name}.png`,
      animations: 'disabled',
    });
  }
}

/** Fails any test during which the page logs a warning or an error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture, testInfo) => {
    const app = new AppDriver(page, testInfo.project.name);
    const { consoleMessages } = app;
    page.on('pageerror', (error) => consoleMessages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) consoleMessages.push(message.text());
    });
    await provideFixture(app);
    expect(consoleMessages).toEqual([]);
  },
});
