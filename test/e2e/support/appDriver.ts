import { expect as baseExpect, type BrowserContext, type Page } from '@playwright/test';
import { getUrl } from '../../../dev/addresses';
import { ports } from '../../support/ports';

// Benchmarks run outside the test runner, where playwright.config.ts does not apply.
const expect = baseExpect.configure({ timeout: 30_000 });

function recordSoundsAndVibrations() {
  const play = HTMLMediaElement.prototype.play;
  const recorded = new WeakSet();
  HTMLMediaElement.prototype.play = function () {
    // expo-audio makes an element for each sound, and may call play() on it twice.
    if (!recorded.has(this)) window.recordSound(/(alarm_[a-z]+|chime)\./.exec(this.src)[1]);
    recorded.add(this);
    return play.call(this);
  };
  navigator.vibrate = () => window.recordVibration();
}

/** One person's app, in a browser context of its own. */
export class AppDriver {
  page: Page;
  /** The names of the sounds played so far. */
  readonly sounds: string[] = [];
  readonly pageErrors: string[] = [];
  vibrationCount = 0;

  private constructor(readonly context: BrowserContext) {}

  static async create(context: BrowserContext) {
    const app = new AppDriver(context);
    await context.exposeFunction('recordSound', (name) => app.sounds.push(name));
    await context.exposeFunction('recordVibration', () => (app.vibrationCount += 1));
    await context.addInitScript(`(${recordSoundsAndVibrations})()`);
    context.on('weberror', (webError) => {
      const { message } = webError.error();
      // expo-audio leaves this rejection unhandled when one sound replaces another that is loading.
      if (!message.startsWith('The play() request was interrupted')) app.pageErrors.push(message);
    });
    await app.launch();
    return app;
  }

  async launch() {
    this.page = await this.context.newPage();
    await this.page.goto(getUrl(ports.web));
  }

  /** Kills the app and opens it again with what it had stored. */
  async restart() {
    await this.page.close();
    await this.launch();
  }

  async goOffline() {
    // A phone has its code installed, so the app's own files stay available.
    await this.context.route(`${getUrl(ports.web)}/**`, (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({ path: `dev/app/dist${pathname === '/' ? '/index.html' : pathname}` });
    });
    // Chromium treats a page served this way as public, and would keep it from loopback afterwards.
    await this.context.grantPermissions(['local-network-access']);
    await this.context.setOffline(true);
  }

  async goOnline() {
    await this.context.setOffline(false);
  }

  async submitSignIn(email: string, provider = 'Google') {
    await this.press(`Continue with ${provider}`);
    await this.getField('Or any other email').fill(email);
    await this.press('Use this email');
  }

  /** Signs in and waits for Home. */
  async signIn(email: string, provider = 'Google') {
    await this.submitSignIn(email, provider);
    await expect(this.page.getByRole('tab', { name: 'Actions' })).toBeVisible();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp) {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  /** Screens under the current one stay in the page, so only visible text counts. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A record row or a counter, by its title. */
  getGroup(name: string | RegExp) {
    return this.page.getByRole('group', { name, exact: true });
  }

  getBanner() {
    return this.page.getByRole('alert', { name: 'Active events' });
  }

  async press(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async pressInDialog(name: string | RegExp) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** Picks a segment or toggles a chip. */
  async select(name: string | RegExp) {
    const options = { name, exact: true };
    await this.page
      .getByRole('radio', options)
      .or(this.page.getByRole('checkbox', options))
      .click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Opens an active event from the banner, by its title. */
  async openEvent(title: string) {
    await this.getBanner()
      .getByRole('button', { name: `${title} is active` })
      .click();
    await this.expectEventOpen(title);
  }

  async expectEventOpen(title: string) {
    await expect(this.page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(this.getText('In an emergency, call emergency services.')).toBeVisible();
  }

  /** From the Actions tab, presses the tile, any `options` and then Start. */
  async startAction(label: string, ...options: string[]) {
    await this.press(label);
    for (const option of options) await this.select(option);
    await this.press('Start');
  }

  async endEvent(outcome?: string) {
    await this.press('End Event');
    if (outcome) await this.select(outcome);
    await this.pressInDialog(/^End /);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }
}
