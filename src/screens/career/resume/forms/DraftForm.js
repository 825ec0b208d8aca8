// The résumé forms write each keystroke to the draft instead of holding form state, so that
// nothing is lost when the app closes and a parse result merges with what has been typed.
import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    FormInput,
    QueryContent,
    ScreenLayout,
    SkeletonForm,
} from '../../../../components/ui';
import { useGetResumeQuery } from '../../../../services/generated/endpoints';
import { editField, isWithinPath, readValue } from '../../../../utils/resumeDraft';
import {
    getDraftErrorMessage,
    getFieldConstraints,
    getFieldLabel,
} from '../../../../utils/resumeValidation';
import { ScrollRequestContext, ScrollTarget } from '../ScrollTarget';
import { useResumeDraft } from '../useResumeDraft';

/** A screen of DraftFields. Done opens the editor unless an item of itemPaths has an error. */
export function DraftForm({ itemPaths, children, ...layoutProps }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const resumeQuery = useGetResumeQuery();
    const { errors } = useResumeDraft();
    const [scrollRequest, setScrollRequest] = useState(null);

    function finishEditing() {
        const invalidPath = Object.keys(errors).find(path =>
            itemPaths.some(itemPath => isWithinPath(path, itemPath)),
        );
        if (invalidPath) {
            setScrollRequest({ path: invalidPath });
        } else {
            navigation.popTo('ResumeEditor');
        }
    }

    return (
        <ScreenLayout
            hasCardBackground
            footer={<ActionButton label={t('actions.done')} onPress={finishEditing} />}
            {...layoutProps}
        >
            <ScrollRequestContext value={scrollRequest}>
                <QueryContent query={resumeQuery} skeleton={<SkeletonForm />}>
                    {() => children}
                </QueryContent>
            </ScrollRequestContext>
        </ScreenLayout>
    );
}

/** Connects a field component to the draft. A new error shows after a blur or a press of Done. */
export function DraftField({ path, component: Field = FormInput, ...fieldProps }) {
    const { draft, errors, changeDraft } = useResumeDraft();
    const isSubmitted = useContext(ScrollRequestContext) !== null;
    const [isTouched, setIsTouched] = useState(path in errors);
    const isErrorVisible = path in errors && (isTouched || isSubmitted);
    return (
        <ScrollTarget path={path}>
            <Field
                label={getFieldLabel(path)}
                value={readValue(draft, path)}
                error={isErrorVisible ? getDraftErrorMessage(path, errors[path]) : undefined}
                lengthLimit={getFieldConstraints(path)?.maxLength}
                onChange={value => changeDraft(current => editField(current, path, value))}
                onBlur={() => setIsTouched(true)}
                {...fieldProps}
            />
        </ScrollTarget>
    );
}
