import {matchPostcode} from '@/entities/reading/model/formats/postcode';
import {matchRegistration} from '@/entities/reading/model/formats/registration';
import {matchVin} from '@/entities/reading/model/formats/vin';
import {TODAY} from './support';

test.each([
  ['current', 'AB12 CDE'],
  ['prefix', 'J504 HFL'],
  ['suffix', 'HWO 455K'],
  ['dateless', 'FWT 986'],
  ['reversed dateless', '6488 KL'],
  ['Northern Ireland', 'BIG 5423'],
  ['Q', 'Q123 ABC'],
])('accepts the %s registration %s without repairs', (_, text) => {
  expect(matchRegistration(text, TODAY)[0]).toMatchObject({
    value: text.replace(' ', ''),
    similarity: 1,
  });
});

test.each([
  ['ABIZ CDE', 'AB12CDE'],
  ['B075 MP8', 'BO75MPB'],
  ['YRl9 WNY', 'YR19WNY'],
  ['5N6S 0GU', 'SN65OGU'],
])('repairs the registration %s to %s', (text, expectedReg) => {
  expect(matchRegistration(text, TODAY)[0]?.value).toBe(expectedReg);
});

test('an age identifier becomes plausible shortly before its release', () => {
  const [yearBefore, monthBefore, released] = [
    '2026-03-01',
    '2027-02-01',
    '2027-03-01',
  ].map(today => matchRegistration('CK27 CDE', today)[0]!.plausibility);

  expect(yearBefore).toBeLessThan(0.1);
  expect(monthBefore).toBeGreaterThan(0.5);
  expect(released).toBe(1);
});

test.each([
  ['ls14ap', 'LS1 4AP'],
  ['L51 4AP', 'LS1 4AP'],
  ['0X1 BUH', 'OX1 8UH'],
  ['1P30 7PX', 'IP30 7PX'],
  ['POS STN', 'PO5 5TN'],
  ['ECIV 9BD', 'EC1V 9BD'],
])('repairs the postcode %s to %s', (text, expectedPostcode) => {
  expect(matchPostcode(text)[0]?.value).toBe(expectedPostcode);
});

test.each(['AA1 1AA', 'YO1X 4AP', 'YO1 4KM'])(
  'rejects the impossible postcode %s',
  text => {
    expect(matchPostcode(text)).toEqual([]);
  },
);

test.each([
  ['a forbidden letter', 'WFOKXXGCBKCA47316', 'WF0KXXGCBKCA47316'],
  ['a letter in the serial number', 'WF0KXXGCBKCA4731G', 'WF0KXXGCBKCA47316'],
  ['an unknown manufacturer', 'USYPH814AJL340834', 'U5YPH814AJL340834'],
  ['a misread filler', 'WVW22ZCDZTW557269', 'WVWZZZCDZTW557269'],
  ['a wrong check digit', 'WBASV52010FU71666', 'WBA5V52010FU71666'],
])('repairs a VIN with %s', (_, text, expectedVin) => {
  expect(matchVin(text)[0]?.value).toBe(expectedVin);
});

test('a wrong check digit lowers the plausibility of a VIN but does not reject it', () => {
  const [valid] = matchVin('WBA5V52010FU71666');
  const [invalid] = matchVin('WBA5V52020FU71666');

  expect(invalid?.value).toBe('WBA5V52020FU71666');
  expect(invalid?.plausibility).toBeLessThan(valid!.plausibility);
});
