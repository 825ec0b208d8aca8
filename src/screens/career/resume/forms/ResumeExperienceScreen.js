import { useTranslation } from 'react-i18next';
import { ChoiceRow, ListSection } from '../../../../components/ui';
import { editField, readValue } from '../../../../utils/resumeDraft';
import { SkillSuggestions } from '../SkillSuggestions';
import { useResumeDraft } from '../useResumeDraft';
import { DraftField } from './DraftForm';
import { DutyComposer } from './DutyComposer';
import { PeriodFields, RowForm } from './RowForm';

function ExperienceFields({ path }) {
    const { t } = useTranslation('resume');
    const { draft, changeDraft } = useResumeDraft();
    const isCurrent = readValue(draft, `${path}.isCurrent`);
    const duties = readValue(draft, `${path}.duties`);
    const setField = (field, value) =>
        changeDraft(current => editField(current, `${path}.${field}`, value));
    return (
        <>
            <DraftField path={`${path}.clinicName`} placeholder={t('placeholders.clinicName')} />
            <DraftField path={`${path}.role`} placeholder={t('placeholders.role')} />
            <PeriodFields path={path} hasEnd={!isCurrent} />
            <ListSection>
                <ChoiceRow
                    role="checkbox"
                    title={t('fields.isCurrent')}
                    isChecked={isCurrent}
                    onPress={() => setField('isCurrent', !isCurrent)}
                />
            </ListSection>
            <DraftField path={`${path}.duties`} placeholder={t('placeholders.duties')} multiline />
            <DutyComposer
                duties={duties}
                resumeSkills={draft.skills}
                onChange={text => setField('duties', text)}
            />
            <SkillSuggestions duties={duties} />
        </>
    );
}

export function ResumeExperienceScreen({ route }) {
    const { t } = useTranslation('resume');
    const path = `experiences.${route.params.rowId}`;
    return (
        <RowForm path={path} title={t('sections.experiences')}>
            <ExperienceFields path={path} />
        </RowForm>
    );
}
