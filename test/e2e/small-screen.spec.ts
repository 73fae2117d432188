import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {expect, test} from './support/fixtures';
import {expectAccessibleScreen} from './support/screenAudit';

const LONGEST_CODE = 'W'.repeat(TEXT_LIMITS.code);
const LONGEST_NAME = 'W'.repeat(TEXT_LIMITS.name);

test.use({viewport: {width: 320, height: 568}});

test.beforeEach(async ({phone}) => {
  await phone.launch({isOnline: true, isPro: true, spokenPhrase: 'job 44719'});
  await phone.setTextSize('largest');
});

test('Accept all in the Speak sheet needs no scrolling', async ({phone}) => {
  await phone.tapButton('Speak');

  await expect(phone.getButton('Accept all')).toBeInViewport({ratio: 1});
});

test('Done in the Vehicle Check sheet needs no scrolling', async ({phone}) => {
  await phone.fillFields({Registration: 'NO68 TAX'});
  await phone.tapButton('Check');

  await expect(phone.getButton('Done')).toBeInViewport({ratio: 1});
});

test('values at their length limits are not clipped', async ({phone}) => {
  await phone.createAndOpenJob({
    'Job number': LONGEST_CODE,
    'Authorisation code': LONGEST_CODE,
    Registration: 'WWWWWWWW',
    'Coordinator name': LONGEST_NAME,
  });
  await phone.addLeg({From: LONGEST_NAME, To: LONGEST_NAME, Cost: '99999.99'});
  await phone.tapButton('More actions');

  await expectAccessibleScreen(phone, 'job-longest-values');
});
