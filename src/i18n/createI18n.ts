import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { formatNumber } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  // The built-in number format creates and retains one Intl.NumberFormat per distinct value.
  instance.services.formatter?.add('number', formatNumber);
  return instance;
}
