import type {Phone} from './phone';

/** Presses a source of the Add photos sheet, and picks `buffer`: by default, a screenshot. */
export const pickPhoto = async (
  phone: Phone,
  source: string,
  buffer?: Buffer,
) => {
  const file = {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: buffer ?? (await phone.page.screenshot()),
  };
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(source).click();
  await (await fileChooser).setFiles(file);
};
