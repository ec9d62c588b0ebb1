import {expect, type Locator} from '@playwright/test';
import type {Phone} from './phone';

export const openBoard = async (phone: Phone, expectedMode = 'Live') => {
  await phone.getTab('Flow').click();
  await expect(phone.getText(expectedMode)).toBeVisible();
};

export const getColumn = ({page}: Phone, stage: string) =>
  page.getByRole('group', {name: stage});

export const getCard = (phone: Phone, stage: string, name = 'Ana Ribeiro') =>
  getColumn(phone, stage).getByRole('button', {name});

/** Drags `card` by its handle to the screen position `x`, without releasing it. */
export const dragCard = async ({page}: Phone, card: Locator, x: number) => {
  // Waits until the board has stopped scrolling.
  await card.hover();
  const {top, right} = await card.evaluate(element =>
    element.getBoundingClientRect(),
  );
  await page.mouse.move(right - 20, top + 24);
  await page.mouse.down();
  await page.mouse.move(right - 20, top + 30);
  await page.mouse.move(x, top + 70, {steps: 8});
};
