import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import * as ko from './locales/ko';

export const NAMESPACES = Object.keys(en);

export const i18n = createInstance();

// An English plural has the keys `name_one` and `name_other`; Korean has only `name`.
i18n.use(initReactI18next).init({
    resources: { en: { ...en }, ko: { ...ko } },
    lng: 'en',
    fallbackLng: 'en',
    ns: NAMESPACES,
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
});
