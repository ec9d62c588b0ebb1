import {catalog} from './catalog';
import {LOCALES} from './locales';
import {flattenMessages} from './messageTree';

const messages = flattenMessages(catalog);

const listPlaceholders = text =>
  String([...new Set(text.match(/{{\w+}}/g))].sort());

it.each(LOCALES)('has no missing or empty text in %s', locale => {
  expect(messages.filter(([, message]) => !message[locale])).toEqual([]);
});

it.each(['pt', 'es'])('has the English placeholders in %s', locale => {
  const mismatches = messages.filter(
    ([, message]) =>
      listPlaceholders(message[locale]) !== listPlaceholders(message.en),
  );

  expect(mismatches).toEqual([]);
});
