// Hermes has no Intl.PluralRules, so the polyfill loads before i18next.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {catalog} from './catalog';
import {LOCALES} from './locales';
import {flattenMessages, type Translations} from './messageTree';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translations<typeof catalog>};
  }
}

const messages = flattenMessages(catalog);

const resources = Object.fromEntries(
  LOCALES.map(locale => [
    locale,
    {
      translation: Object.fromEntries(
        messages.map(([key, message]) => [key, message[locale]]),
      ),
    },
  ]),
);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});
