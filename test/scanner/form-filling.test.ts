import {createFormControl} from 'react-hook-form';
import {findAutofill, markAsDefaults} from '@/entities/reading/model/autofill';
import type {Candidate} from '@/entities/reading/model/candidate';
import {fillJobForm} from '@/features/job-form/model/fillJobForm';
import {
  EMPTY_JOB_FORM,
  type JobForm,
  type JobFormValues,
} from '@/features/job-form/model/jobFormValues';
import {hideToast, useToastStore} from '@/shared/ui/toast';

const REG: Candidate = {field: 'reg', value: 'LD21WNB', confidence: 0.98};
const DOUBTFUL_REG: Candidate = {
  field: 'reg',
  value: 'MA19RTV',
  confidence: 0.6,
};
const PICKUP: Candidate = {field: 'pickupPostcode', value: 'LS26 0JE'};

beforeEach(hideToast);

function createForm(defaults: Partial<JobFormValues> = {}) {
  const {formControl} = createFormControl({
    defaultValues: markAsDefaults({...EMPTY_JOB_FORM, ...defaults}),
  });
  // Without a subscriber, the form counts as unmounted and returns only its defaults.
  formControl.subscribe({formState: {values: true}, callback: () => undefined});
  return formControl as JobForm;
}

function acceptAll(form: JobForm, ...candidates: Candidate[]) {
  fillJobForm(form, {tapped: [], untapped: candidates});
}

test('Accept all fills blank fields', () => {
  const form = createForm();

  acceptAll(form, REG, PICKUP);

  expect(form.getValues()).toMatchObject({
    reg: 'LD21 WNB',
    pickup: {selected: {postcode: 'LS26 0JE'}},
  });
});

test('Accept all keeps typed input and names the fields', () => {
  const form = createForm();
  form.setValue('reg', 'AB12 CDE');
  form.setValue('pickup.text', 'York');

  acceptAll(form, REG, PICKUP);

  expect(form.getValues()).toMatchObject({
    reg: 'AB12 CDE',
    pickup: {text: 'York', selected: null},
  });
  expect(useToastStore.getState().toast?.message).toContain(
    'Registration, Pickup',
  );
});

test('the toast’s action replaces the input that was kept', () => {
  const form = createForm();
  form.setValue('reg', 'AB12 CDE');
  acceptAll(form, REG);

  useToastStore.getState().toast!.action!.onPress();

  expect(form.getValues('reg')).toBe('LD21 WNB');
});

test('typed input that equals the candidate is not reported', () => {
  const form = createForm();
  form.setValue('reg', 'LD21 WNB');

  acceptAll(form, REG);

  expect(useToastStore.getState().toast).toBeNull();
});

test('a tapped candidate replaces typed input', () => {
  const form = createForm();
  form.setValue('reg', 'AB12 CDE');

  fillJobForm(form, {tapped: [REG], untapped: []});

  expect(form.getValues('reg')).toBe('LD21 WNB');
});

test('Accept all replaces a default', () => {
  const form = createForm({tradePlate: '12345'});

  acceptAll(form, {field: 'tradePlate', value: '67890'});

  expect(form.getValues('tradePlate')).toBe('67890');
});

test('Accept all replaces the value of an earlier scan', () => {
  const form = createForm();
  acceptAll(form, DOUBTFUL_REG);

  acceptAll(form, REG);

  expect(form.getValues('reg')).toBe('LD21 WNB');
});

test('Accept all keeps a scanned value that was then edited', () => {
  const form = createForm();
  acceptAll(form, DOUBTFUL_REG);
  form.setValue('reg', 'MA19 RTY');

  acceptAll(form, REG);

  expect(form.getValues('reg')).toBe('MA19 RTY');
});

test('Accept all does not replace a confident value with a doubtful one', () => {
  const form = createForm();
  acceptAll(form, REG);

  acceptAll(form, DOUBTFUL_REG);

  expect(form.getValues('reg')).toBe('LD21 WNB');
});

test('a doubtful address stays marked in a serialized form', () => {
  const form = createForm();
  acceptAll(form, {...PICKUP, confidence: 0.5});

  const restoredValues = JSON.parse(JSON.stringify(form.getValues()));

  expect(findAutofill(restoredValues, 'pickup')?.isDoubtful).toBe(true);
});
