import {expect} from '@playwright/test';
import type {Phone} from './phone';

/** tesseract.js takes seconds per image, and far longer on a loaded machine. */
export const RECOGNITION_TIMEOUT = {timeout: 60_000};

/** `name` is the start of the row's label, such as `Registration AB12 CDE`. */
export function getCandidate(phone: Phone, name: string) {
  return phone.app.getByRole('checkbox', {name});
}

export function expectCandidate(phone: Phone, name: string) {
  return expect(getCandidate(phone, name)).toBeVisible(RECOGNITION_TIMEOUT);
}
