const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/chromium');

const port = process.env.PREVIEW_PORT ?? 4173;
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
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
