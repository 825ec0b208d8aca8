import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow, OptionSheet } from '../../components/ui';
import { selectPreferences, updatePreferences } from '../../store/preferencesSlice';

// null follows the device.
const LANGUAGES = [null, 'ko', 'en'];

export function LanguageRow() {
    const { t } = useTranslation('settings');
    const dispatch = useDispatch();
    const { language } = useSelector(selectPreferences);
    const [isOpen, setIsOpen] = useState(false);
    const getLabel = value => t(`language.${value ?? 'device'}`);
    return (
        <>
            <ListRow
                icon="translate"
                title={t('language.title')}
                value={getLabel(language)}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                isOpen={isOpen}
                title={t('language.title')}
                description={t('language.description')}
                options={LANGUAGES.map(value => ({ value, label: getLabel(value) }))}
                value={language}
                onChange={value => dispatch(updatePreferences({ language: value }))}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
}
