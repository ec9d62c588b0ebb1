import {expect, type Locator} from '@playwright/test';
import type {Credentials} from './api';
import type {Phone} from './phone';

const getCenter = (locator: Locator) =>
  locator.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });

export const openAgenda = async (phone: Phone, credentials: Credentials) => {
  await phone.logIn(credentials);
  await phone.getTab('Agenda').click();
  await expect(phone.getButton('Filter agenda')).toBeVisible();
};

/** A card's label starts with the patient's name and a separator, unlike a row of Today. */
export const getAgendaCard = (phone: Phone, patientName: string) =>
  phone.getButton(new RegExp(`^${patientName} · `));

/** Returns a point just below the line of `hour`, in a professional's column. */
export const getGridPoint = async (
  phone: Phone,
  professionalName: string,
  hour: string,
) => {
  const hourLabel = phone.getText(hour).first();
  await hourLabel.scrollIntoViewIfNeeded();
  const {x} = await getCenter(
    phone.getButton(`${professionalName}, see the week`),
  );
  const {y} = await getCenter(hourLabel);
  return {x, y: y + 10};
};

/** Presses the top of `card` until it lifts, and leaves the pointer down. */
export const startCardDrag = async ({page}: Phone, card: Locator) => {
  await card.hover({position: {x: 20, y: 8}});
  await page.mouse.down();
  await expect(card).toBeDisabled();
};

/** Chooses a `YYYY-MM-DD` date or an `HH:mm` time in the picker that the button `label` opens. */
export const pickValue = async (phone: Phone, label: string, value: string) => {
  await phone.getButton(new RegExp(`(^|, )${label}`)).click();
  await phone.sheet.locator('input').fill(value);
  await phone.sheet.getByRole('button', {name: 'Done'}).click();
};
