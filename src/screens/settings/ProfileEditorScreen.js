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
import { useUpdateProfileMutation } from '../../services/generated/endpoints';
import { CONSTRAINTS } from '../../services/generated/schemas';
import { showToast } from '../../services/toast.service';

export function ProfileEditorScreen({ navigation }) {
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
    const { dirtyFields, isSubmitting } = formState;

    const saveProfile = useFormSubmit(form, async profileRequest => {
        await updateProfile({ profileRequest }).unwrap();
        showToast(t('profile.saved'));
        navigation.goBack();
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
            <DiscardGuard hasChanges={Object.keys(dirtyFields).length > 0 && !isSubmitting} />
        </ScreenLayout>
    );
}
