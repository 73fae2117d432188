import {expect, test} from './support/fixtures';

test.beforeEach(async ({phone}) => {
  await phone.launchWithSampleLog({jobCount: 70});
});

test('search finds a job beyond the first page', async ({phone}) => {
  await phone.app.getByRole('searchbox').fill('j 1002');

  await expect(phone.getJobRow('J1002')).toBeVisible();
  await expect(phone.getJobRow('J1070')).toBeHidden();
});

test('the status filter shows only that status', async ({phone}) => {
  await phone.chooseOption('Collected');

  await expect(phone.getText(/^J\d{4}$/)).toHaveText(['J1068']);
});

test('scrolling loads the following pages', async ({phone, page}) => {
  await phone.getJobRow('J1070').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(phone.getJobRow('J1001')).toBeVisible({timeout: 300});
  }).toPass();
});

test('a new job is visible although the list was filtered', async ({phone}) => {
  await phone.chooseOption('Delivered');
  await phone.tapButton('New Job');
  await phone.setConditions({isPro: true});

  await phone.submitForm({'Job number': 'J9000', Registration: 'AB12 CDE'});

  await expect(phone.getJobRow('J9000')).toBeInViewport();
});
