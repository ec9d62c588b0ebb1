import {join} from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import testLogins from '../../dev/testLogins.json';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/phone';
import {OUTPUT_DIRECTORY} from './indexPage';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];

const ALL_VARIANTS = VIEWPORTS.flatMap(viewport =>
  (['light', 'dark'] as const).flatMap(colorScheme =>
    (['en', 'pt', 'es'] as const).map(locale => ({
      name: `${viewport.width}-${colorScheme}-${locale}`,
      viewport,
      colorScheme,
      locale,
    })),
  ),
);
const [DEFAULT_VARIANT] = ALL_VARIANTS;
const AUDITED_VARIANT_NAMES = ['390-light-en', '390-dark-pt'];

// For example, SCREENSHOT_VARIANTS='390-dark-pt|320-light-es'.
const VARIANTS = ALL_VARIANTS.filter(({name}) =>
  name.match(process.env.SCREENSHOT_VARIANTS ?? ''),
);

const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'role-img-alt',
];

const STABLE_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 60;

/** Waits until no element has moved for a few frames. A spinner never stops, hence the limit. */
const waitForLayout = (page: Page) =>
  page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      await document.fonts.ready;
      const layouts: string[] = [];
      do {
        await new Promise(requestAnimationFrame);
        const elements = document.querySelectorAll('[dir=auto]');
        layouts.unshift(
          JSON.stringify(
            Array.from(elements, element => element.getBoundingClientRect()),
          ),
        );
      } while (
        layouts[0] !== layouts[stableFrameCount] &&
        layouts.length < maxFrameCount
      );
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );

const applyVariant = async (
  page: Page,
  {viewport, colorScheme, locale}: typeof DEFAULT_VARIANT,
) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await page.evaluate(
    language => window.automation.changeLanguage(language),
    locale,
  );
  await waitForLayout(page);
};

const auditAccessibility = async (page: Page, description: string) => {
  const builder = new AxeBuilder({page}).withRules(AXE_RULES).setLegacyMode();
  // Text behind an open sheet is dimmed on purpose.
  if (await page.getByRole('dialog').count()) {
    builder.include('[role=dialog]');
  }
  const {violations} = await builder
    .exclude('iframe')
    .exclude('[aria-hidden=true]')
    .analyze();
  const failures = violations.flatMap(({nodes}) =>
    nodes.map(({failureSummary, html}) => `${failureSummary} ${html}`),
  );
  expect.soft(failures, description).toEqual([]);
};

/** Saves the current screen in every theme, language and size, and audits it. */
export const captureScene = async ({page}: Phone, scene: string) => {
  if (!scene.endsWith('loading')) {
    await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(
      0,
    );
  }
  // A pointer left on a control would draw its hover state. A drag needs it to stay.
  if (!scene.endsWith('dragging')) {
    await page.mouse.move(0, 0);
  }
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, scene, `${variant.name}.png`),
      animations: 'disabled',
    });
    if (AUDITED_VARIANT_NAMES.includes(variant.name)) {
      await auditAccessibility(page, `${scene} ${variant.name}`);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
};

const disableRequestTimeout = () => {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
    value: 0,
    writable: true,
  });
};

/** Leaves matching requests unanswered, which holds a loading or submitting state. */
export const stallRequests = async ({page}: Phone, pathPattern: RegExp) => {
  await page.addInitScript(disableRequestTimeout);
  await page.evaluate(disableRequestTimeout);
  await page.route(pathPattern, () => undefined);
};

export const failRequests = ({page}: Phone, pathPattern: RegExp) =>
  page.route(pathPattern, route =>
    route.fulfill({
      status: 500,
      json: {code: 'internal_error', detail: 'Internal server error'},
    }),
  );

export const getDemoCredentials = (login: string) => ({
  login,
  password: testLogins.password,
});

/** For scenes on the demo data, which they share and so must not change. */
export const demoTest = test.extend({timezoneId: 'America/Sao_Paulo'});
