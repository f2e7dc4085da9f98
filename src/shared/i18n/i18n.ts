// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {resources} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en-AU',
  resources: {'en-AU': resources},
  defaultNS: 'common',
  initAsync: false,
  interpolation: {escapeValue: false},
});
