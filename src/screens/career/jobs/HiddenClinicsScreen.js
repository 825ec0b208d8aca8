import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    InlineBanner,
    ListRow,
    Monogram,
    QueryList,
    ScreenLayout,
    SkeletonRows,
    StatePlaceholder,
} from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { useRegions } from '../../../hooks/useRegions';
import { openTabSection } from '../../../navigation/navigationRef';
import { generatedApi, useUnhideClinicMutation } from '../../../services/generated/endpoints';

function HiddenClinicRow({ clinic }) {
    const { t } = useTranslation('career');
    const { getFullRegionName } = useRegions();
    const [unhideClinic] = useUnhideClinicMutation();
    return (
        <ListRow
            title={clinic.name}
            description={getFullRegionName(clinic.region)}
            leading={<Monogram name={clinic.name} />}
            trailing={
                <ActionButton
                    label={t('hidden.unhide')}
                    variant="outlined"
                    size="small"
                    onPress={() => unhideClinic({ clinicId: clinic.id }).unwrap()}
                />
            }
        />
    );
}

const renderClinic = ({ item }) => <HiddenClinicRow clinic={item} />;

export function HiddenClinicsScreen() {
    const { t } = useTranslation('career');
    const clinicsQuery = usePaginatedQuery(generatedApi.endpoints.listHiddenClinics);
    return (
        <ScreenLayout title={t('hidden.title')} isScrollable={false}>
            <QueryList
                query={clinicsQuery}
                renderItem={renderClinic}
                header={
                    <InlineBanner
                        tone="brand"
                        icon="eye-off-outline"
                        message={t('hidden.explanation')}
                    />
                }
                skeleton={<SkeletonRows rowCount={3} hasLeading />}
                empty={
                    <StatePlaceholder
                        title={t('hidden.empty.title')}
                        description={t('hidden.empty.description')}
                        actionLabel={t('jobs.open')}
                        onAction={() => openTabSection('Career', 'jobs')}
                    />
                }
            />
        </ScreenLayout>
    );
}
