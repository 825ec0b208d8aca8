import { getLocales } from 'react-native-localize';

export const locale = { getLanguageCode: () => getLocales()[0].languageCode };
