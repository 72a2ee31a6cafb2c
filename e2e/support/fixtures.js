const {test: baseTest, expect} = require('@playwright/test');

/** Fails each test that logs a console error, throws in the page or requests another origin. */
const test = baseTest.extend({
  page: async ({page, baseURL}, runTest) => {
    const violations = [];
    page.on('pageerror', error =>
      violations.push(`Uncaught: ${error.message}`),
    );
    page.on('console', message => {
      if (message.type() === 'error') {
        violations.push(`Console error: ${message.text()}`);
      }
    });
    await page.route(
      url => url.origin !== baseURL,
      route => {
        violations.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(violations).toEqual([]);
  },
});

module.exports = {test, expect};
