const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/chromium');

const port = process.env.PREVIEW_PORT ?? 4173;
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  projects: [
    {name: 'e2e', testDir: 'e2e'},
    {
      name: 'screenshots',
      testDir: 'scripts/screenshots',
      testMatch: 'capture.js',
      fullyParallel: true,
    },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.js',
      timeout: 900_000,
    },
  ],
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    launchOptions: {executablePath: findChromium(), args: ['--disable-quic']},
  },
  webServer: {
    command: `sirv dist/preview --host 127.0.0.1 --port ${port} --quiet`,
    url: baseURL,
  },
});
