import {expect} from '@playwright/test';
import type {Point} from '@/entities/handover/model/geometry';
import {OUTLINE_SIZE} from '@/entities/handover/model/outline/outline';
import type {Phone} from './phone';

/** In outline units. */
export const NEARSIDE_FRONT_DOOR = {x: 150, y: 68};
export const OFFSIDE_REAR_WHEEL = {x: 78, y: 210};

const TOUCH_COUNT_KEY = 'touchCount';

/** Counts every touch, across restarts. Call it before launching. */
export async function startTouchCounter({page}: Phone) {
  await page.addInitScript(key => {
    const incrementCount = () =>
      sessionStorage.setItem(
        key,
        String(Number(sessionStorage.getItem(key)) + 1),
      );
    addEventListener('pointerdown', incrementCount, {capture: true});
  }, TOUCH_COUNT_KEY);
  return () =>
    page.evaluate(key => Number(sessionStorage.getItem(key)), TOUCH_COUNT_KEY);
}

/** Unlike `fill`, this touches the field. */
export async function tapAndType(phone: Phone, label: string, text: string) {
  await phone.getField(label).click();
  await phone.page.keyboard.type(text);
}

export async function markDamage(phone: Phone, {x, y}: Point, kind: string) {
  const outline = phone.app.getByRole('img', {name: /^Outline/});
  const scale = (await outline.boundingBox())!.width / OUTLINE_SIZE.width;
  await outline.click({position: {x: x * scale, y: y * scale}});
  await phone.tapButton(kind);
}

/** One stroke of six loops. */
export async function drawSignature({app, page}: Phone) {
  const pad = app.getByRole('img', {name: /^Signature box/});
  await pad.evaluate(element => element.scrollIntoView({block: 'center'}));
  const {x, y, height} = (await pad.boundingBox())!;
  await page.mouse.move(x + 60, y + height / 2);
  await page.mouse.down();
  for (let angle = 0; angle < 12 * Math.PI; angle += 0.7) {
    await page.mouse.move(
      x + 45 + 6 * angle + 15 * Math.cos(angle),
      y + height / 2 - (50 - angle) * Math.sin(angle),
    );
  }
  await page.mouse.up();
}

/** Signs the open record, which returns to the job. */
export async function signRecord(phone: Phone, name = 'Sam Reid') {
  await phone.tapButton('Sign');
  await drawSignature(phone);
  await tapAndType(phone, 'Name', name);
  await phone.tapButton('Save');
  await expect(phone.getSection('Handover')).toContainText(`Signed by ${name}`);
}
