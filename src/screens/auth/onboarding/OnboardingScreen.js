// Collects role, occupation, region and consent. The answers survive an interruption.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useDispatch } from 'react-redux';
import { CharacterHeading } from '../../../components/auth/CharacterHeading';
import {
    ActionButton,
    AppText,
    ConfirmSheet,
    ProgressMeter,
    ScreenLayout,
} from '../../../components/ui';
import { IS_FIRST_VISIT_KEY } from '../../../config/storedValueKeys';
import { useDeleteAccount } from '../../../hooks/useDeleteAccount';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { useCompleteOnboardingMutation } from '../../../services/generated/endpoints';
import { updatePreferences } from '../../../store/preferencesSlice';
import { ConsentStep } from './ConsentStep';
import { RegionStep } from './RegionStep';
import { RoleStep } from './RoleStep';

const STEPS = [
    {
        name: 'role',
        tool: 'mirror',
        Step: RoleStep,
        isComplete: ({ role, occupation }) => role && occupation,
    },
    { name: 'region', tool: 'brush', Step: RegionStep, isComplete: ({ region }) => region },
    {
        name: 'consent',
        tool: 'chart',
        Step: ConsentStep,
        isComplete: ({ acceptsTerms, acceptsPrivacy }) => acceptsTerms && acceptsPrivacy,
    },
];
const INITIAL_ANSWERS = {
    stepIndex: 0,
    role: 'seeker',
    acceptsTerms: false,
    acceptsPrivacy: false,
};

export function OnboardingScreen() {
    const { t, i18n } = useTranslation('onboarding');
    const dispatch = useDispatch();
    const deleteAccount = useDeleteAccount();
    const [isExitSheetOpen, setIsExitSheetOpen] = useState(false);
    const [answers = INITIAL_ANSWERS, setAnswers] = useStoredValue('onboardingAnswers');
    const [, setIsFirstVisit] = useStoredValue(IS_FIRST_VISIT_KEY);
    const [completeOnboarding] = useCompleteOnboardingMutation();
    const { stepIndex } = answers;
    const { name, tool, Step, isComplete } = STEPS[stepIndex];
    const isFirstStep = stepIndex === 0;
    const isLastStep = stepIndex === STEPS.length - 1;

    const updateAnswers = changes =>
        setAnswers(current => ({ ...INITIAL_ANSWERS, ...current, ...changes }));
    const showNextStep = () => updateAnswers({ stepIndex: stepIndex + 1 });
    const showPreviousStep = () => updateAnswers({ stepIndex: stepIndex - 1 });

    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            if (!isFirstStep) {
                showPreviousStep();
            }
            return !isFirstStep;
        });
        return () => subscription.remove();
    });

    async function submitAnswers() {
        const { role, occupation, region, location, acceptsTerms } = answers;
        const onboardingRequest = {
            role,
            occupation,
            region,
            // A user who went back and chose recruiter no longer sees the location switch.
            location: role === 'seeker' ? location : null,
            acceptsTerms,
            language: i18n.language,
        };
        setIsFirstVisit(true);
        const { provider } = await completeOnboarding({ onboardingRequest }).unwrap();
        dispatch(updatePreferences({ lastSignInProvider: provider }));
        // From here on only the server holds the location, so withdrawing consent erases it.
        updateAnswers({ location: undefined });
    }

    return (
        <ScreenLayout
            dismissType={isFirstStep ? 'close' : 'back'}
            onDismiss={isFirstStep ? () => setIsExitSheetOpen(true) : showPreviousStep}
            title={`${stepIndex + 1} / ${STEPS.length}`}
            footer={
                <>
                    {!isComplete(answers) && (
                        <AppText variant="caption" align="center">
                            {t(`${name}.requirement`)}
                        </AppText>
                    )}
                    <ActionButton
                        label={t(isLastStep ? 'finish' : 'actions.next')}
                        isDisabled={!isComplete(answers)}
                        onPress={isLastStep ? submitAnswers : showNextStep}
                    />
                </>
            }
        >
            <ProgressMeter
                label={t('progress')}
                progress={(stepIndex + 1) / STEPS.length}
                height={4}
            />
            <CharacterHeading
                title={t(`${name}.title`)}
                description={t(`${name}.description`)}
                expression="happy"
                tool={tool}
            />
            <Step answers={answers} onChange={updateAnswers} />
            {/* The user has not consented to anything yet, so leaving must not keep the account. */}
            <ConfirmSheet
                isOpen={isExitSheetOpen}
                title={t('exit.title')}
                description={t('exit.description')}
                confirmLabel={t('exit.confirm')}
                cancelLabel={t('exit.cancel')}
                isDestructive
                onConfirm={() => deleteAccount({ deleteContent: false })}
                onClose={() => setIsExitSheetOpen(false)}
            />
        </ScreenLayout>
    );
}
