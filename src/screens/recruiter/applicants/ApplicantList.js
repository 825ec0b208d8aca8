import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ChipGroup,
    getVisibleData,
    QueryList,
    SkeletonRows,
    StatePlaceholder,
} from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { openTabSection } from '../../../navigation/navigationRef';
import { generatedApi, useCountApplicantsQuery } from '../../../services/generated/endpoints';
import { ENUMS } from '../../../services/generated/schemas';
import { ApplicantRow } from './ApplicantRow';
import { StageCounts } from './StageCounts';
import { StatusSheet } from './StatusSheet';

/** The applicants of postingId, or of all the clinic's postings without it. */
export function ApplicantList({ postingId }) {
    const { t } = useTranslation('recruiter');
    const [status, setStatus] = useState(undefined);
    // The applicant stays set while the sheet closes.
    const [sheet, setSheet] = useState({ isOpen: false, applicant: null });
    const countsQuery = useCountApplicantsQuery({ postingId });
    const listQuery = usePaginatedQuery(generatedApi.endpoints.listApplicants, {
        postingId,
        status,
    });
    const refetchQueries = () => Promise.all([countsQuery.refetch(), listQuery.refetch()]);
    const stageOptions = [
        { value: undefined, label: t('all') },
        ...ENUMS.ApplicationStatus.map(value => ({ value, label: t(`stages.${value}`) })),
    ];

    const header = (
        <>
            <StageCounts counts={getVisibleData(countsQuery)} />
            <ChipGroup options={stageOptions} value={status} isScrollable onChange={setStatus} />
        </>
    );
    const empty = status ? (
        <StatePlaceholder
            title={t('applicants.noResults.title')}
            actionLabel={t('applicants.noResults.action')}
            onAction={() => setStatus(undefined)}
        />
    ) : (
        <StatePlaceholder
            title={t('applicants.empty.title')}
            description={t('applicants.empty.description')}
            actionLabel={t('applicants.empty.action')}
            onAction={() => openTabSection('Career', 'postings')}
        />
    );
    const renderApplicant = ({ item }) => (
        <ApplicantRow
            applicant={item}
            showsPostingTitle={!postingId}
            onChangeStatus={applicant => setSheet({ isOpen: true, applicant })}
        />
    );

    return (
        <>
            <QueryList
                query={{ ...listQuery, refetch: refetchQueries }}
                renderItem={renderApplicant}
                header={header}
                skeleton={<SkeletonRows lineCount={3} hasLeading />}
                empty={empty}
            />
            {sheet.applicant && (
                <StatusSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
            )}
        </>
    );
}
