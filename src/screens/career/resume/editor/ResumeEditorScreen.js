// The whole draft at a glance. Filled items are reviewed here; each item opens its own form.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getVisibleData, QueryContent, ScreenLayout } from '../../../../components/ui';
import { useGetResumeQuery } from '../../../../services/generated/endpoints';
import { clearFinishedReview, selectReview } from '../../../../store/resumeDraft';
import { isEmptyDraft } from '../../../../utils/resumeDraft';
import { FillSection } from '../fill/FillSection';
import { FillStatusBanner } from '../fill/FillStatusBanner';
import { ScrollRequestContext } from '../ScrollTarget';
import { useResumeDraft } from '../useResumeDraft';
import { DiscardDraftButton } from './DiscardDraftButton';
import { EditorFooter } from './EditorFooter';
import {
    EducationSection,
    ExperienceSection,
    ProfileSections,
    SkillsSection,
} from './EditorSections';
import { ReviewProgressCard } from './ReviewProgressCard';
import { UnusedValuesNotice } from './UnusedValuesNotice';

function EditorBody() {
    const { draft } = useResumeDraft();
    const dispatch = useDispatch();
    const hasFilledItems = Object.keys(useSelector(selectReview).itemsByPath).length > 0;
    // Emptiness is read once, so that the first edit does not shift the rows.
    const [wasEmpty] = useState(() => isEmptyDraft(draft));
    const isFillFirst = wasEmpty && !hasFilledItems;
    useEffect(() => () => dispatch(clearFinishedReview()), [dispatch]);
    return (
        <>
            <FillStatusBanner />
            <ReviewProgressCard />
            <UnusedValuesNotice />
            {isFillFirst && <FillSection />}
            <ProfileSections />
            <ExperienceSection />
            <EducationSection />
            <SkillsSection />
            {!isFillFirst && <FillSection />}
            <DiscardDraftButton />
        </>
    );
}

/** The route parameter `scrollRequest` ({path}) names the section or item to scroll to. */
export function ResumeEditorScreen({ navigation, route }) {
    const { t } = useTranslation('resume');
    const resumeQuery = useGetResumeQuery();
    const savedResume = getVisibleData(resumeQuery);
    const scrollToPath = path => navigation.setParams({ scrollRequest: { path } });
    return (
        <ScreenLayout
            title={t('editor.title')}
            actionLabel={t('actions.preview')}
            onAction={() => navigation.navigate('ResumePreview')}
            footer={
                savedResume && <EditorFooter savedResume={savedResume} onScrollTo={scrollToPath} />
            }
        >
            <ScrollRequestContext value={route.params?.scrollRequest}>
                <QueryContent query={resumeQuery}>{() => <EditorBody />}</QueryContent>
            </ScrollRequestContext>
        </ScreenLayout>
    );
}
