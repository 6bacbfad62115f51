const START_TIME = new Date('2027-01-10T14:51:36Z');
const SWIPE_STEP_COUNT = 8;
const FINGER_REST_MS = 200;
// Longer than the interval in which the app takes a second tap for a double tap.
const TAP_INTERVAL_MS = 450;

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  smallPhone: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  largePhone: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

/** The preview in a touch-screen page with a controllable clock. */
class Phone {
  /** With `hasFakeClock` false, the page runs on the real clock. */
  static async open(
    browser,
    url,
    { device = 'phone', hasFakeClock = true, ...contextOptions } = {},
  ) {
    const { viewport, insets } = DEVICES[device];
    const context = await browser.newContext({
      viewport,
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
      timezoneId: 'UTC',
      ...contextOptions,
    });
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    const phone = new Phone(page, session);

    page.setDefaultTimeout(20_000);
    page.on('pageerror', (error) => phone.pageErrors.push(error.message));
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (hasFakeClock) {
      await page.clock.install({ time: START_TIME });
    }
    await page.goto(url);
    await phone.waitUntilLaunched();
    return phone;
  }

  constructor(page, session) {
    this.page = page;
    this.session = session;
    this.pageErrors = [];
  }

  async waitUntilLaunched() {
    await this.page.getByRole('heading', { name: 'Pushback' }).waitFor();
    await this.page.addStyleTag({ content: '[data-testid="dev-controls"] { display: none }' });
  }

  async reload() {
    await this.page.reload();
    await this.waitUntilLaunched();
  }

  /** Returns the topmost control with this accessible name, so a dialog's goes before its screen's. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  tap(name, role) {
    return this.getControl(name, role).tap();
  }

  fill(name, text) {
    return this.getControl(name, 'textbox').fill(text);
  }

  readText(testId) {
    return this.page.getByTestId(testId).innerText();
  }

  async sendTouch(type, point) {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    });
  }

  /** Touches `locator`, `startRatio` of the way down it, and moves the finger without lifting it. */
  async drag(locator, { deltaX = 0, deltaY = 0, startRatio = 0.5 }) {
    // A trial tap waits until the element has stopped moving and nothing covers it.
    await locator.tap({ trial: true });
    const box = await locator.boundingBox();
    const start = { x: box.x + box.width / 2, y: box.y + box.height * startRatio };
    await this.sendTouch('touchStart', start);
    for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
      const share = step / SWIPE_STEP_COUNT;
      await this.sendTouch('touchMove', {
        x: start.x + deltaX * share,
        y: start.y + deltaY * share,
      });
    }
  }

  async swipe(locator, movement) {
    await this.drag(locator, movement);
    // Chromium takes the first tap after a fling for stopping it, so the finger rests before it lifts.
    await this.page.waitForTimeout(FINGER_REST_MS);
    await this.sendTouch('touchEnd');
  }

  swipeBall(team, movement = { deltaY: -130 }) {
    return this.swipe(this.page.getByTestId(`${team}-ball`), { startRatio: 0.8, ...movement });
  }

  /** Jumps the page's clock forward; each timer that is then due fires once. */
  advanceTime(durationMs) {
    return this.page.clock.fastForward(durationMs);
  }

  waitBetweenTaps() {
    return this.advanceTime(TAP_INTERVAL_MS);
  }

  close() {
    return this.page.context().close();
  }
}

module.exports = { Phone };
