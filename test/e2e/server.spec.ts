import {expect, test} from './support/fixtures';

test('the preview reaches the real server through its own origin', async ({
  page,
}) => {
  await page.goto('/');
  await page.waitForFunction(() => 'platebookDev' in globalThis);
  const response = page.waitForResponse('/api/vehicle?reg=AB12CDE');

  const record = await page.evaluate(() =>
    platebookDev.runtime.services.backend.lookUpVehicle('AB12CDE'),
  );

  expect(record).toMatchObject({make: 'FORD', model: 'FOCUS'});
  expect((await response).status()).toBe(200);
});
