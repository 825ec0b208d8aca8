import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RegionField } from '../../components/regions/RegionField';
import {
    ActionButton,
    ChipField,
    DiscardGuard,
    FormField,
    ScreenLayout,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useEnumOptions } from '../../hooks/useEnumOptions';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useUpdateProfileMutation } from '../../services/generated/endpoints';
import { CONSTRAINTS } from '../../services/generated/schemas';
import { showToast } from '../../services/toast.service';

export function ProfileEditorScreen() {
    const { t } = useTranslation('settings');
    const { nickname, occupation, region, role } = useCurrentUser();
    const occupationOptions = useEnumOptions('Occupation');
    const [updateProfile] = useUpdateProfileMutation();
    // Unedited fields follow the user query, which can still hold cached values.
    const form = useForm({
        values: { nickname, occupation, region },
        resetOptions: { keepDirtyValues: true },
    });
    const { control, formState } = form;
    const [isExiting, exitScreen] = useScreenExit();

    const saveProfile = useFormSubmit(form, async profileRequest => {
        await updateProfile({ profileRequest }).unwrap();
        showToast(t('profile.saved'));
        exitScreen();
    });

    return (
        <ScreenLayout
            title={t('profile.title')}
            hasCardBackground
            footer={<ActionButton label={t('actions.save')} onPress={saveProfile} />}
        >
            <FormField
                control={control}
                name="nickname"
                label={t('profile.nickname')}
                hint={t('profile.nicknameHint')}
                constraints={CONSTRAINTS.ProfileRequest.nickname}
                isRequired
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
            />
            <FormField
                control={control}
                name="occupation"
                component={ChipField}
                label={t('profile.occupation')}
                options={occupationOptions}
                isRequired
            />
            <FormField
                control={control}
                name="region"
                component={RegionField}
                label={t('regions.title')}
                hint={role === 'recruiter' ? undefined : t('profile.regionHint')}
                isRequired
            />
            <DiscardGuard
                hasChanges={Object.keys(formState.dirtyFields).length > 0 && !isExiting}
            />
        </ScreenLayout>
    );
}
