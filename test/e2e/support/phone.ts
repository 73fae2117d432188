import {expect, type Locator, type Page} from '@playwright/test';
import type {Settings} from '@/entities/settings/model/settings';
import {CONDITIONS_STORAGE_KEY} from '../../../dev/browser/storedConditions';
import type {Conditions} from '../../../dev/fakes/conditions';
import type {SampleLogOptions} from '../../../dev/sampleData/sampleLog';

/** Mid-month and mid-day, so that no test depends on when it runs. */
export const LAUNCH_TIME = Date.parse('2027-01-20T10:00:00Z');

/** The app in one browser profile. Locators match only what the user can see. */
export class Phone {
  readonly app: Locator;

  constructor(readonly page: Page) {
    this.app = page.locator('#app');
  }

  /** Starts the app. It has no signal unless `conditions` say otherwise. */
  async launch(conditions: Partial<Conditions> = {}) {
    const initialConditions = {
      isOnline: false,
      clockOffsetMs: LAUNCH_TIME - Date.now(),
      ...conditions,
    };
    await this.page.addInitScript(
      ({key, json}) =>
        localStorage.setItem(key, localStorage.getItem(key) ?? json),
      {key: CONDITIONS_STORAGE_KEY, json: JSON.stringify(initialConditions)},
    );
    await this.page.goto('/');
    await this.waitForFirstScreen();
  }

  /** Starts the app on the Jobs tab of a sample log. */
  async launchWithSampleLog(
    options: SampleLogOptions,
    conditions: Partial<Conditions> = {},
  ) {
    await this.launch(conditions);
    await this.page.evaluate(
      sampleOptions => platebookDev.loadSampleLog(sampleOptions),
      options,
    );
    await this.restart();
  }

  /** Kills the app and starts it again. */
  async restart() {
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  setConditions(conditions: Partial<Conditions>) {
    return this.page.evaluate(
      changes => platebookDev.setConditions(changes),
      conditions,
    );
  }

  setTextSize(textSize: Settings['textSize']) {
    return this.page.evaluate(async size => {
      const {settingsStore} = await platebookDev.runtime.getLogbook();
      await settingsStore.updateState({textSize: size});
    }, textSize);
  }

  getButton(name: string | RegExp, container = this.app) {
    return container.getByRole('button', {name, exact: true});
  }

  getField(label: string) {
    return this.app.getByRole('textbox', {name: label, exact: true});
  }

  getSection(title: string) {
    return this.app.getByRole('group', {name: title, exact: true});
  }

  getText(text: string | RegExp) {
    return this.app.getByText(text).filter({visible: true});
  }

  getJobRow(jobNumber: string) {
    return this.app
      .getByRole('button')
      .filter({has: this.page.getByText(jobNumber, {exact: true})});
  }

  tapButton(name: string | RegExp, container = this.app) {
    return this.getButton(name, container).click();
  }

  chooseOption(name: string | RegExp) {
    return this.app.getByRole('radio', {name, exact: true}).click();
  }

  openTab(name: string) {
    return this.app.getByRole('tab', {name}).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async submitForm(valuesByLabel: Record<string, string>) {
    await this.fillFields(valuesByLabel);
    await this.tapButton('Save');
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(label: string, value: string) {
    await this.tapButton(new RegExp(`^${label}: `));
    await this.app.getByLabel(/^Pick a /).fill(value);
    await this.tapButton('Done');
  }

  async openJob(jobNumber: string) {
    await this.getJobRow(jobNumber).click();
    await this.expectScreen(jobNumber);
  }

  /** Saves job J1001 from the open New Job form, and opens its detail screen. */
  async createAndOpenJob(valuesByLabel: Record<string, string> = {}) {
    const values = {
      'Job number': 'J1001',
      Registration: 'AB12 CDE',
      ...valuesByLabel,
    };
    await this.submitForm(values);
    await this.openJob(values['Job number']);
  }

  async deleteOpenJob() {
    await this.tapButton('More actions');
    await this.tapButton('Delete');
    await this.tapButton(
      'Delete',
      this.app.getByRole('dialog', {name: /^Delete/}),
    );
  }

  async addLeg(valuesByLabel: Record<string, string>) {
    await this.tapButton('Add leg');
    await this.submitForm(valuesByLabel);
    await expect(this.getButton('Add leg')).toBeVisible();
  }

  expectScreen(title: string) {
    return expect(
      this.app.getByRole('heading', {name: title, exact: true}).first(),
    ).toBeVisible();
  }

  private waitForFirstScreen() {
    return this.app.getByRole('heading').first().waitFor();
  }
}
