import { useCallback, useEffect, useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { i18n } from '../i18n';
import { useUpdateProfileMutation } from '../services/generated/endpoints';
import { CONNECTED_EVENT } from '../services/realtime.service';
import { selectPreferences } from '../store/preferencesSlice';
import { useAdapters } from './useAdapters';
import { useCurrentUser } from './useCurrentUser';
import { useRealtimeEvent } from './useRealtimeEvent';

/** Sends language to the server, which writes mail in it. A failure is retried on reconnect. */
function useServerLanguageSync(language) {
    const user = useCurrentUser();
    const [updateProfile] = useUpdateProfileMutation();
    const isStale = Boolean(user?.isOnboarded) && user.language !== language;
    const syncLanguage = useCallback(() => {
        if (isStale) {
            updateProfile({ profileRequest: { language } });
        }
    }, [isStale, language, updateProfile]);
    useEffect(syncLanguage, [syncLanguage]);
    useRealtimeEvent(CONNECTED_EVENT, syncLanguage);
}

/** Applies the language chosen in Settings, or else Korean on a Korean device and English otherwise. */
export function useLanguagePreference() {
    const deviceLanguage = useAdapters().locale.getLanguageCode() === 'ko' ? 'ko' : 'en';
    const language = useSelector(selectPreferences).language ?? deviceLanguage;
    useLayoutEffect(() => {
        i18n.changeLanguage(language);
    }, [language]);
    useServerLanguageSync(language);
}
