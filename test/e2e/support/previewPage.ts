import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export interface Point {
  x: number;
  y: number;
}

export type TouchType = 'touchStart' | 'touchMove' | 'touchEnd';

const DRAG_STEP_COUNT = 8;
const TAP_DURATION_MS = 80;

/** Drives the preview with real touch input, through the labels that a screen reader reads. */
export class PreviewPage {
  protected constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {}

  /** `playbackRate` speeds the real clips up, so that a station takes about two minutes. */
  static async create(page: Page, playbackRate = 4): Promise<PreviewPage> {
    // A string, because bundlers add helpers to a function that the page does not have.
    await page.addInitScript(`{
      window.playedUrls = [];
      window.playbackRate = ${playbackRate};
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        window.playedUrls.push(decodeURIComponent(this.src));
        this.playbackRate = window.playbackRate;
        return play.call(this);
      };
    }`);
    return new PreviewPage(page, await page.context().newCDPSession(page));
  }

  /** Applies to the clips that start from now on. */
  async setPlaybackRate(playbackRate: number): Promise<void> {
    await this.page.evaluate(`window.playbackRate = ${playbackRate}`);
  }

  /** Returns the asset id of each bundled clip played since `clearPlayedClips`. */
  async getPlayedClips(): Promise<string[]> {
    const urls = await this.page.evaluate<string[]>('window.playedUrls');
    return urls.map((url) => /audio\/(\w+\/\w+)/.exec(url)?.[1] ?? url);
  }

  async clearPlayedClips(): Promise<void> {
    await this.page.evaluate('window.playedUrls = []');
  }

  /** A string matches a whole label, or its first comma-separated parts. */
  getControl(label: string | RegExp, scope: Page | Locator = this.page): Locator {
    const control =
      typeof label === 'string'
        ? scope.locator(`[aria-label="${label}"], [aria-label^="${label},"]`)
        : scope.getByLabel(label);
    return control.filter({ visible: true }).first();
  }

  async getCenter(locator: Locator): Promise<Point> {
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator.toString()} has no bounding box`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  async sendTouch(type: TouchType, ...points: Point[]): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Taps where the control is now. Playwright's own tap would wait for a pulsing one forever. */
  async tap(target: string | RegExp | Locator): Promise<void> {
    const locator =
      typeof target === 'string' || target instanceof RegExp ? this.getControl(target) : target;
    await locator.evaluate((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      if (top < 120 || bottom > innerHeight - 120) element.scrollIntoView({ block: 'center' });
    });
    await this.sendTouch('touchStart', await this.getCenter(locator));
    await this.page.waitForTimeout(TAP_DURATION_MS);
    await this.sendTouch('touchEnd');
  }

  /** Moves a finger from `from` to `to`, and leaves it down. */
  async moveFinger(from: Point, to: Point): Promise<void> {
    await this.sendTouch('touchStart', from);
    await this.page.waitForTimeout(TAP_DURATION_MS);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const fraction = step / DRAG_STEP_COUNT;
      await this.sendTouch('touchMove', {
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      });
    }
  }

  async drag(from: Point, to: Point): Promise<void> {
    await this.moveFinger(from, to);
    await this.sendTouch('touchEnd');
  }

  async downloadFile(buttonLabel: string): Promise<Buffer> {
    const download = this.page.waitForEvent('download');
    await this.tap(buttonLabel);
    return readFile(await (await download).path());
  }

  /** The file has another name and type, as it may after a messaging app forwarded it. */
  async pickFile(buttonLabel: string, buffer: Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tap(buttonLabel);
    await (await fileChooser).setFiles({ name: 'DOC-0001.bin', mimeType: 'text/plain', buffer });
  }

  async holdGateButton(): Promise<void> {
    await this.sendTouch('touchStart', await this.getCenter(this.getControl('לחיצה ארוכה')));
    await expect(this.getControl('1')).toBeEnabled();
    await this.sendTouch('touchEnd');
  }

  async passGate(): Promise<void> {
    await this.holdGateButton();
    const terms = (await this.page.getByText(/\d+ \+ \d+/).textContent())?.match(/\d+/g) ?? [];
    for (const digit of String(Number(terms[0]) + Number(terms[1]))) await this.tap(digit);
  }

  async addChild(name: string): Promise<void> {
    await this.tap('הוספת ילד/ה');
    await this.passGate();
    await this.page.getByRole('textbox', { name: 'שם' }).fill(name);
    await this.tap('שמירה');
  }

  async openAdultHome(): Promise<void> {
    await this.tap('אזור המבוגרים');
    await this.passGate();
  }

  /** Scrolls the map with its arrows until the station is in view. */
  async scrollToStation(title: string | RegExp): Promise<Locator> {
    const station = this.getControl(title);
    const width = this.page.viewportSize()?.width ?? 0;
    for (
      let { x } = await this.getCenter(station);
      x < 60 || x > width - 60;
      { x } = await this.getCenter(station)
    ) {
      await this.tap(x < 60 ? 'לתחנות הבאות' : 'לתחנות הקודמות');
      await this.page.waitForTimeout(550);
    }
    return station;
  }

  /** Rides from the map to the station, and waits for its intro. */
  async rideToStation(title: string | RegExp): Promise<void> {
    await this.tap(await this.scrollToStation(title));
    await this.getControl('יוצאים לדרך').waitFor();
  }
}
