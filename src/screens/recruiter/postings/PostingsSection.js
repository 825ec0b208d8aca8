import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    AppIcon,
    ChipGroup,
    FloatingButton,
    ListRow,
    ListSection,
    Monogram,
    QueryList,
    SkeletonRows,
    StatePlaceholder,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { generatedApi } from '../../../services/generated/endpoints';
import { ClinicPostingRow } from './ClinicPostingRow';
import { POSTING_DRAFT_KEY } from './postingFormValues';

const renderPosting = ({ item }) => <ClinicPostingRow posting={item} />;

/** Links to the clinic, which VerificationGate has loaded, and to the stored draft. */
function ClinicLinks() {
    const { t } = useTranslation('recruiter');
    const navigation = useNavigation();
    const { clinic } = generatedApi.endpoints.getOwnClinic.useQueryState().data;
    const [draft] = useStoredValue(POSTING_DRAFT_KEY);
    return (
        <ListSection>
            <ListRow
                leading={<Monogram name={clinic.name} size={40} />}
                title={clinic.name}
                description={t('career:detail.verified')}
                trailing={<AppIcon name="check-decagram" color="brand" />}
                onPress={() => navigation.navigate('ClinicProfile')}
            />
            {draft && (
                <ListRow
                    icon="pencil-outline"
                    tone="brand"
                    title={t('draft.continue')}
                    description={draft.title}
                    onPress={() => navigation.navigate('NewPosting')}
                />
            )}
        </ListSection>
    );
}

export function PostingsSection() {
    const { t } = useTranslation('recruiter');
    const navigation = useNavigation();
    const statusOptions = useEnumOptions('PostingStatus');
    const [status, setStatus] = useState('open');
    const postingsQuery = usePaginatedQuery(generatedApi.endpoints.listClinicPostings, { status });
    return (
        <>
            <QueryList
                query={postingsQuery}
                renderItem={renderPosting}
                header={
                    <>
                        <ClinicLinks />
                        <ChipGroup options={statusOptions} value={status} onChange={setStatus} />
                    </>
                }
                skeleton={<SkeletonRows rowCount={3} lineCount={3} />}
                empty={
                    <StatePlaceholder
                        expression={status === 'open' ? 'idle' : 'sleepy'}
                        title={t(`postings.empty.${status}.title`)}
                        description={t(`postings.empty.${status}.description`)}
                    />
                }
                hasFloatingButton
            />
            <FloatingButton
                label={t('postings.create')}
                icon="plus"
                onPress={() => navigation.navigate('NewPosting')}
            />
        </>
    );
}
