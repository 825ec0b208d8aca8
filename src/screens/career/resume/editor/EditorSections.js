import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SkillBadges } from '../../../../components/skills/SkillBadges';
import { AppText, ListRow, ListSection, SwitchRow, VStack } from '../../../../components/ui';
import { selectReview } from '../../../../store/resumeDraft';
import { editItem } from '../../../../utils/resumeDraft';
import { formatExperienceTitle, formatPeriod } from '../../../../utils/resumeFormatting';
import { getFieldConstraints } from '../../../../utils/resumeValidation';
import { ScrollTarget } from '../ScrollTarget';
import { SkillSuggestions } from '../SkillSuggestions';
import { useExperienceMonthCount } from '../useExperienceMonthCount';
import { useResumeDraft } from '../useResumeDraft';
import { EditorItem, FieldErrorText } from './EditorItem';

function TextItem({ field, screenName, isNeeded }) {
    const { t } = useTranslation('resume');
    const { draft } = useResumeDraft();
    return (
        <EditorItem
            path={field}
            label={t(`fields.${field}`)}
            text={draft[field].trim()}
            isNeeded={isNeeded}
            formRoute={[screenName, { focusedField: field }]}
        />
    );
}

export function ProfileSections() {
    const { t } = useTranslation('resume');
    return (
        <>
            <ListSection title={t('sections.profile')}>
                <TextItem field="name" screenName="ResumeProfile" isNeeded />
                <TextItem field="phone" screenName="ResumeProfile" isNeeded />
                <TextItem field="email" screenName="ResumeProfile" />
            </ListSection>
            <ListSection title={t('sections.licence')}>
                <TextItem field="licenceNo" screenName="ResumeLicence" />
            </ListSection>
        </>
    );
}

function RowListSection({ listName, title, screenName, children }) {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const { draft, errors } = useResumeDraft();
    const canAddRow = draft[listName].length < getFieldConstraints(listName).maxItems;
    return (
        <ScrollTarget path={listName}>
            <VStack gap="sm">
                {errors[listName] && <FieldErrorText path={listName} error={errors[listName]} />}
                <ListSection title={title}>
                    {children}
                    {canAddRow && (
                        <ListRow
                            icon="plus"
                            tone="brand"
                            title={t(`editor.add.${listName}`)}
                            hasChevron={false}
                            onPress={() => navigation.navigate(screenName, { rowId: nanoid() })}
                        />
                    )}
                </ListSection>
            </VStack>
        </ScrollTarget>
    );
}

function NewGraduateItem() {
    const { t } = useTranslation('resume');
    const { draft, changeDraft } = useResumeDraft();
    const title = t('fields.newGraduate');
    if (draft.autoFilled.includes('newGraduate')) {
        return (
            <EditorItem
                path="newGraduate"
                label={t('sections.experiences')}
                text={title}
                name={title}
            />
        );
    }
    return (
        <SwitchRow
            title={title}
            description={t('editor.newGraduateHint')}
            value={draft.newGraduate}
            onChange={value => changeDraft(current => editItem(current, 'newGraduate', value))}
        />
    );
}

function DetailText({ text, ...textProps }) {
    return text ? (
        <AppText variant="secondary" {...textProps}>
            {text}
        </AppText>
    ) : null;
}

export function ExperienceSection() {
    const { t } = useTranslation('resume');
    const { draft } = useResumeDraft();
    const monthCount = useExperienceMonthCount(draft.experiences);
    return (
        <RowListSection
            listName="experiences"
            title={formatExperienceTitle(monthCount)}
            screenName="ResumeExperience"
        >
            {(draft.newGraduate || draft.experiences.length === 0) && <NewGraduateItem />}
            {draft.experiences.map(row => (
                <EditorItem
                    key={row.id}
                    path={`experiences.${row.id}`}
                    label={row.role || t('fields.clinicName')}
                    text={row.clinicName.trim()}
                    name={row.clinicName || t('sections.experiences')}
                    formRoute={['ResumeExperience', { rowId: row.id }]}
                >
                    <DetailText text={formatPeriod(row)} />
                    <DetailText text={row.duties.trim()} color="foreground" />
                </EditorItem>
            ))}
        </RowListSection>
    );
}

export function EducationSection() {
    const { t } = useTranslation('resume');
    const { draft } = useResumeDraft();
    return (
        <RowListSection
            listName="education"
            title={t('sections.education')}
            screenName="ResumeEducation"
        >
            {draft.education.map(row => (
                <EditorItem
                    key={row.id}
                    path={`education.${row.id}`}
                    label={row.major || t('fields.school')}
                    text={row.school.trim()}
                    name={row.school || t('sections.education')}
                    formRoute={['ResumeEducation', { rowId: row.id }]}
                >
                    <DetailText text={formatPeriod(row)} />
                </EditorItem>
            ))}
        </RowListSection>
    );
}

function SkillsItem() {
    const { t } = useTranslation('resume');
    const { draft } = useResumeDraft();
    const previousSkills = useSelector(selectReview).itemsByPath.skills?.previousValue ?? [];
    const isMarked = draft.autoFilled.includes('skills');
    const isAdded = skill => !previousSkills.includes(skill);
    return (
        <EditorItem
            path="skills"
            label={
                isMarked && t('review.addedSkills', { count: draft.skills.filter(isAdded).length })
            }
            name={t('sections.skills')}
            formRoute={['ResumeSkills']}
        >
            <SkillBadges
                skills={draft.skills}
                isHighlighted={skill => !isMarked || isAdded(skill)}
            />
        </EditorItem>
    );
}

export function SkillsSection() {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const { draft } = useResumeDraft();
    const hasItem = draft.skills.length > 0 || draft.autoFilled.includes('skills');
    return (
        <VStack gap="md">
            <ListSection title={t('sections.skills')}>
                {hasItem ? (
                    <SkillsItem />
                ) : (
                    <ListRow
                        icon="plus"
                        tone="brand"
                        title={t('editor.add.skills')}
                        hasChevron={false}
                        onPress={() => navigation.navigate('ResumeSkills')}
                    />
                )}
            </ListSection>
            <SkillSuggestions duties={draft.experiences.map(row => row.duties).join('\n')} />
        </VStack>
    );
}
