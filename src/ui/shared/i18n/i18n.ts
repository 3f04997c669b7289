import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishResources } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

// The resources are bundled, so initialisation completes synchronously.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: englishResources },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
