import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { JournalGate } from '../../../components/me/JournalGate';
import { SyncBanner } from '../../../components/me/SyncBanner';
import {
    Card,
    ListSection,
    ScrollBody,
    SectionHeader,
    SkeletonCard,
    SkeletonGroup,
    SkeletonList,
    SkeletonSection,
    StatePlaceholder,
    VStack,
} from '../../../components/ui';
import { useKstToday } from '../../../hooks/useKstToday';
import { useServices } from '../../../hooks/useServices';
import { selectProjects } from '../../../store/journalSelectors';
import { isGoalDone } from '../../../utils/goals';
import { DailyGoals } from './DailyGoals';
import { GoalRow } from './GoalRow';
import { ProjectCard } from './ProjectCard';

const SKELETON = (
    <SkeletonGroup>
        <SkeletonSection>
            <SkeletonList rowCount={4} lineCount={1} />
        </SkeletonSection>
        <SkeletonSection>
            <SkeletonCard blockHeights={[8, 36, 44]} />
        </SkeletonSection>
    </SkeletonGroup>
);

const COLLAPSED_ROW_COUNT = 3;

function CompletedProjects({ projects }) {
    const { t } = useTranslation('me');
    const navigation = useNavigation();
    const [isExpanded, setIsExpanded] = useState(false);
    const visibleProjects = isExpanded ? projects : projects.slice(0, COLLAPSED_ROW_COUNT);
    return (
        <ListSection
            title={t('projects.completed')}
            actionLabel={t('actions.seeAll')}
            onAction={
                visibleProjects.length < projects.length ? () => setIsExpanded(true) : undefined
            }
        >
            {visibleProjects.map(project => (
                <GoalRow
                    key={project.id}
                    goal={project}
                    onEdit={() => navigation.navigate('ProjectEditor', { project })}
                />
            ))}
        </ListSection>
    );
}

export function GoalsSection() {
    const { t } = useTranslation('me');
    const navigation = useNavigation();
    const { journal } = useServices();
    const today = useKstToday();
    const projects = useSelector(selectProjects);
    const openProjects = projects.filter(project => !isGoalDone(project));
    const completedProjects = projects.filter(isGoalDone).reverse();
    const openEditor = () => navigation.navigate('ProjectEditor');
    return (
        <JournalGate skeleton={SKELETON}>
            <ScrollBody onRefresh={journal.syncRecords}>
                <SyncBanner />
                <DailyGoals today={today} />
                <VStack gap="sm">
                    <SectionHeader
                        title={t('projects.title')}
                        actionLabel={t('projects.new')}
                        onAction={openEditor}
                    />
                    {openProjects.map(project => (
                        <ProjectCard key={project.id} project={project} today={today} />
                    ))}
                    {openProjects.length === 0 && (
                        <Card isPadded={false}>
                            <StatePlaceholder
                                expression="idle"
                                tool="chart"
                                title={t('projects.emptyTitle')}
                                description={t('projects.emptyDescription')}
                                actionLabel={t('projects.start')}
                                onAction={openEditor}
                            />
                        </Card>
                    )}
                </VStack>
                {completedProjects.length > 0 && <CompletedProjects projects={completedProjects} />}
            </ScrollBody>
        </JournalGate>
    );
}
