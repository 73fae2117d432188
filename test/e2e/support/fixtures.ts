import {test as baseTest, expect} from '@playwright/test';
import {Phone} from './phone';

export {expect};

/** Provides `phone`, and fails the test if the app logs an error or throws. */
export const test = baseTest.extend<{phone: Phone}>({
  phone: async ({page}, use) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      // Chromium logs every 4xx and 5xx response, including those that the app expects.
      if (
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource')
      ) {
        errors.push(message.text());
      }
    });
    await use(new Phone(page));
    expect(errors).toEqual([]);
  },
});
