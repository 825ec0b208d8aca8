import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { CharacterHeading } from '../../components/auth/CharacterHeading';
import {
    ActionButton,
    ChoiceRow,
    ConfirmSheet,
    ListRow,
    ListSection,
    ScreenLayout,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { updatePreferences } from '../../store/preferencesSlice';

const ICONS_BY_CATEGORY = {
    resume: 'file-account-outline',
    clinic: 'hospital-building',
    journal: 'notebook-outline',
    learning: 'sprout-outline',
    profile: 'account-outline',
};

export function DeleteAccountScreen() {
    const { t } = useTranslation('settings');
    const dispatch = useDispatch();
    const { role } = useCurrentUser();
    const deleteAccount = useDeleteAccount();
    const [deleteContent, setDeleteContent] = useState(false);
    const [isConfirming, setIsConfirming] = useState(false);
    const careerCategory = role === 'recruiter' ? 'clinic' : 'resume';

    function confirmDeletion() {
        // A "Last used" mark would lead to a new, empty account. It is cleared before the request,
        // because the deletion disposes of this store.
        dispatch(updatePreferences({ lastSignInProvider: null }));
        return deleteAccount({ deleteContent });
    }

    return (
        <ScreenLayout
            title={t('deletion.title')}
            footer={
                <ActionButton
                    label={t('deletion.action')}
                    tone="critical"
                    onPress={() => setIsConfirming(true)}
                />
            }
        >
            <CharacterHeading
                title={t('deletion.heading')}
                description={t('deletion.description')}
                expression="worried"
            />
            <ListSection title={t('deletion.erased')}>
                {[careerCategory, 'journal', 'learning', 'profile'].map(category => (
                    <ListRow
                        key={category}
                        icon={ICONS_BY_CATEGORY[category]}
                        title={t(`deletion.${category}.title`)}
                        description={t(`deletion.${category}.description`)}
                    />
                ))}
            </ListSection>
            <ListSection title={t('tabs.Together')}>
                <ChoiceRow
                    role="checkbox"
                    title={t('deletion.content.title')}
                    description={t('deletion.content.description')}
                    isChecked={deleteContent}
                    onPress={() => setDeleteContent(!deleteContent)}
                />
            </ListSection>
            <ConfirmSheet
                isOpen={isConfirming}
                title={t('deletion.confirmTitle')}
                description={t(`deletion.${deleteContent ? 'contentDeleted' : 'contentKept'}`)}
                confirmLabel={t('deletion.confirm')}
                isDestructive
                onConfirm={confirmDeletion}
                onClose={() => setIsConfirming(false)}
            />
        </ScreenLayout>
    );
}
