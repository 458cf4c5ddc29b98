const {execFileSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');
const {
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
  SERVER_URL,
} = require('./support/environment');

const executablePath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

const createWebServer = (command, url) => ({
  command,
  url,
  cwd: '..',
  env: SERVER_ENVIRONMENT,
  reuseExistingServer: !process.env.CI,
  timeout: 300000,
});

module.exports = defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  reporter: 'list',
  // Text recognition takes several seconds a page.
  timeout: 180000,
  expect: {timeout: 45000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    actionTimeout: 45000,
    launchOptions: {executablePath},
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'flows', testDir: 'flows'},
    {
      name: 'screenshots',
      testDir: 'states',
      use: {contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
  webServer: [
    createWebServer('npm run dev:server', `${SERVER_URL}/health`),
    createWebServer(
      'npx vite build --config dev/vite.config.mjs --logLevel error && npx vite preview --config dev/vite.config.mjs',
      `${PREVIEW_URL}/phone.html`,
    ),
  ],
});
