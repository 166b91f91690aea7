import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PREVIEW_URL = 'http://localhost:8081';

export const VIEWPORTS = {
  tablet: { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  'small-phone': { width: 360, height: 640 },
};

function findChromium() {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

/** Runs each test once per viewport against the preview, which it starts unless one is running. */
export function createPlaywrightConfig(viewportNames, overrides = {}) {
  return defineConfig(
    {
      timeout: 300_000,
      expect: { timeout: 20_000 },
      workers: 1,
      reporter: 'list',
      use: {
        baseURL: PREVIEW_URL,
        hasTouch: true,
        actionTimeout: 20_000,
        launchOptions: { executablePath: findChromium() },
      },
      projects: viewportNames.map((name) => ({ name, use: { viewport: VIEWPORTS[name] } })),
      webServer: {
        command: 'npm run dev',
        cwd: path.resolve(__dirname, '../..'),
        env: { BROWSER: 'none' },
        url: PREVIEW_URL,
        reuseExistingServer: true,
        timeout: 180_000,
      },
    },
    overrides,
  );
}
