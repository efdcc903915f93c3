import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.DEV_SERVER_PORT ?? 8099);

function findChromium(): string {
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('chromium was not found on PATH');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e/flows',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `http://localhost:${port}`,
    timeout: 180_000,
    reuseExistingServer: process.env.DEV_SERVER_PORT !== undefined,
    env: { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
