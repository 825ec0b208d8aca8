import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBusinessNumber } from '../../../components/recruiter/clinicFormatting';
import {
    AppText,
    ChipGroup,
    ListRow,
    Monogram,
    QueryList,
    ScreenLayout,
    SearchInput,
    SkeletonRows,
    StatePlaceholder,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { useRegions } from '../../../hooks/useRegions';
import { generatedApi } from '../../../services/generated/endpoints';
import { formatRelativeTime, joinDetails } from '../../../utils/formatting';

export function AdminClinicsScreen({ navigation }) {
    const { t } = useTranslation('recruiter');
    const { getFullRegionName } = useRegions();
    const statusOptions = useEnumOptions('ClinicStatus');
    const [status, setStatus] = useState('pending');
    const [search, setSearch] = useState('');
    const clinicsQuery = usePaginatedQuery(generatedApi.endpoints.listClinics, { status, search });

    const renderClinic = ({ item: clinic }) => (
        <ListRow
            leading={<Monogram name={clinic.name} />}
            title={clinic.name}
            description={getFullRegionName(clinic.region)}
            onPress={() => navigation.navigate('AdminClinicReview', { clinicId: clinic.id })}
        >
            <AppText variant="caption" isTabular>
                {joinDetails(
                    formatBusinessNumber(clinic.businessNumber),
                    formatRelativeTime(clinic.submittedAt),
                )}
            </AppText>
        </ListRow>
    );
    const header = (
        <>
            <SearchInput placeholder={t('review.search')} onSearch={setSearch} />
            <ChipGroup options={statusOptions} value={status} isScrollable onChange={setStatus} />
        </>
    );
    const emptyKey = search ? 'review.noResults' : 'review.empty';

    return (
        <ScreenLayout title={t('review.queueTitle')} isScrollable={false}>
            <QueryList
                query={clinicsQuery}
                renderItem={renderClinic}
                header={header}
                skeleton={<SkeletonRows lineCount={3} hasLeading />}
                empty={
                    <StatePlaceholder
                        title={t(`${emptyKey}.title`)}
                        description={t(`${emptyKey}.description`)}
                    />
                }
            />
        </ScreenLayout>
    );
}
