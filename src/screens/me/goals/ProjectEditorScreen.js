import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteRecordButton } from '../../../components/me/RecordDeletion';
import {
    ActionButton,
    ChipGroup,
    DateTimeField,
    DiscardGuard,
    FormField,
    ScreenLayout,
    Separator,
    VStack,
} from '../../../components/ui';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useKstToday } from '../../../hooks/useKstToday';
import { useScreenExit } from '../../../hooks/useScreenExit';
import { useServices } from '../../../hooks/useServices';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { showToast } from '../../../services/toast.service';
import { formatDDay, shiftDate } from '../../../utils/kstDate';
import { CheckpointFields } from './CheckpointFields';

const SHORTCUT_DAY_COUNTS = [7, 14, 30, 100];

/** The route parameter `project` is the record to edit. For a new project, `title` prefills it. */
export function ProjectEditorScreen({ route }) {
    const { project, title: initialTitle = '' } = route.params ?? {};
    const { t } = useTranslation('me');
    const { journal } = useServices();
    const today = useKstToday();
    const [isClosing, closeEditor] = useScreenExit();
    const form = useForm({
        defaultValues: project?.content ?? { title: initialTitle, deadline: '', checkpoints: [] },
    });
    const { control, formState } = form;
    const deadline = useWatch({ control, name: 'deadline' });

    const saveProject = useFormSubmit(form, async values => {
        const fields = {
            title: values.title.trim(),
            deadline: values.deadline,
            checkpoints: values.checkpoints
                .map(checkpoint => ({ ...checkpoint, title: checkpoint.title.trim() }))
                .filter(checkpoint => checkpoint.title !== ''),
        };
        if (project) {
            await journal.saveRecord(project, { ...project.content, ...fields });
        } else {
            const createdAt = new Date().toISOString();
            await journal.createRecord({
                kind: 'project',
                status: 'open',
                touches: [],
                createdAt,
                ...fields,
            });
        }
        showToast(t(project ? 'projects.saved' : 'projects.added'));
        closeEditor();
    });

    const deadlineOptions = SHORTCUT_DAY_COUNTS.map(dayCount => ({
        value: shiftDate(today, dayCount),
        label: t('projects.inDays', { dayCount }),
    }));

    return (
        <ScreenLayout
            title={t(project ? 'projects.editTitle' : 'projects.new')}
            hasCardBackground
            actions={project && <DeleteRecordButton record={project} onDeleted={closeEditor} />}
            footer={
                <ActionButton
                    label={t('actions.save')}
                    isDisabled={isClosing}
                    onPress={saveProject}
                />
            }
        >
            <FormField
                control={control}
                name="title"
                label={t('projects.titleLabel')}
                placeholder={t('projects.placeholder')}
                constraints={CONSTRAINTS.ProjectContent.title}
            />
            <VStack gap="sm">
                <FormField
                    control={control}
                    name="deadline"
                    component={DateTimeField}
                    label={t('projects.deadline')}
                    hint={
                        deadline
                            ? t('projects.countdown', { dDay: formatDDay(deadline, today) })
                            : undefined
                    }
                    isRequired
                />
                <ChipGroup
                    options={deadlineOptions}
                    value={deadline}
                    isScrollable
                    onChange={date =>
                        form.setValue('deadline', date, { shouldDirty: true, shouldValidate: true })
                    }
                />
            </VStack>
            <Separator isInset={false} />
            <CheckpointFields control={control} />
            <DiscardGuard hasChanges={formState.isDirty && !isClosing} />
        </ScreenLayout>
    );
}
