import {expect, type Locator, type Page} from '@playwright/test';
import type {automation} from '../../dev/browser/automation';
import type {DeviceSettings} from '../../dev/browser/device/deviceSettings';
import type {Credentials} from './api';

declare global {
  interface Window {
    automation: typeof automation;
  }
}

type Name = string | RegExp;

const API_PATTERN = '**/api/**';
// In a browser, the tab navigator puts inactive tabs behind the active one instead of hiding them.
const OUTSIDE_INACTIVE_TABS = ':not([style*="z-index: -1"] *)';

/** The app on one phone. Screens below the top one stay mounted, so lookups skip hidden text. */
export class Phone {
  readonly sheet: Locator;
  readonly toast: Locator;

  constructor(readonly page: Page) {
    this.sheet = page.getByRole('dialog').last();
    this.toast = page.getByRole('alert');
  }

  getText(text: Name) {
    return this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .and(this.page.locator(OUTSIDE_INACTIVE_TABS));
  }

  getButton(name: Name) {
    return this.page.getByRole('button', {name});
  }

  getHeading(name: Name) {
    return this.page.getByRole('heading', {name});
  }

  getOption(name: Name) {
    return this.page.getByRole('radio', {name});
  }

  getTab(name: Name) {
    return this.page.getByRole('tab', {name});
  }

  getField(label: string) {
    return this.page.getByRole('textbox', {name: label, exact: true});
  }

  /** Starts the app, or restarts it with what it has stored. */
  async launchApp() {
    await this.page.goto('/');
  }

  async submitLogin({login, password}: Credentials) {
    await this.getField('Login').fill(login);
    await this.getField('Password').fill(password);
    await this.getButton('Sign in').click();
  }

  /** Starts the app and waits for the tabs. `membershipName` is the row to pick, if several. */
  async logIn(credentials: Credentials, membershipName?: Name) {
    await this.launchApp();
    await this.submitLogin(credentials);
    if (membershipName) {
      await this.getButton(membershipName).click();
    }
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  /** Skips the taps that lead to a screen, for a test that is about the screen itself. */
  async openScreen(name: string, params?: object) {
    await this.page.evaluate(
      route => window.automation.openScreen(route.name, route.params),
      {name, params},
    );
  }

  async updateDevice(changes: Partial<DeviceSettings>) {
    await this.page.evaluate(
      settings => window.automation.updateDeviceSettings(settings),
      changes,
    );
  }

  getDeviceSettings(): Promise<Partial<DeviceSettings>> {
    return this.page.evaluate(() =>
      JSON.parse(localStorage.getItem('deviceSettings') ?? '{}'),
    );
  }

  async setAirplaneMode(isAirplaneMode: boolean) {
    if (isAirplaneMode) {
      await this.page.route(API_PATTERN, route => route.abort());
    } else {
      await this.page.unroute(API_PATTERN);
    }
    await this.updateDevice({isAirplaneMode});
  }

  /** Returns everything in the phone's key-value and secure storage, as one text. */
  readStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  /** The cache is written at most once a second. */
  async waitUntilStored(text: string) {
    await expect.poll(() => this.readStorage()).toContain(text);
  }
}
