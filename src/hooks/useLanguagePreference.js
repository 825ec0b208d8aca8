import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { i18n } from '../i18n';
import { selectPreferences } from '../store/preferencesSlice';
import { useAdapters } from './useAdapters';

/** Applies the language chosen in Settings, or else Korean on a Korean device and English otherwise. */
export function useLanguagePreference() {
    const deviceLanguage = useAdapters().locale.getLanguageCode() === 'ko' ? 'ko' : 'en';
    const language = useSelector(selectPreferences).language ?? deviceLanguage;
    useLayoutEffect(() => {
        i18n.changeLanguage(language);
    }, [language]);
}
