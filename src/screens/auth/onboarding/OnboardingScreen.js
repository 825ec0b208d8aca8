// Collects role, occupation, region and consent. The answers survive an interruption.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import {
    ActionButton,
    AppText,
    CharacterView,
    HStack,
    ProgressMeter,
    ScreenLayout,
    VStack,
} from '../../../components/ui';
import { IS_FIRST_VISIT_KEY } from '../../../config/storedValueKeys';
import { useSignOut } from '../../../hooks/useSignOut';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { useCompleteOnboardingMutation } from '../../../services/generated/endpoints';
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
    const signOut = useSignOut();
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
            location,
            acceptsTerms,
            language: i18n.language,
        };
        setIsFirstVisit(true);
        await completeOnboarding({ onboardingRequest }).unwrap();
        // From here on only the server holds the location, so withdrawing consent erases it.
        updateAnswers({ location: undefined });
    }

    return (
        <ScreenLayout
            dismissType={isFirstStep ? 'close' : 'back'}
            onDismiss={isFirstStep ? signOut : showPreviousStep}
            title={`${stepIndex + 1} / ${STEPS.length}`}
            footer={
                <ActionButton
                    label={t(isLastStep ? 'finish' : 'actions.next')}
                    isDisabled={!isComplete(answers)}
                    onPress={isLastStep ? submitAnswers : showNextStep}
                />
            }
        >
            <ProgressMeter
                label={t('progress')}
                progress={(stepIndex + 1) / STEPS.length}
                height={4}
            />
            <HStack gap="sm">
                <VStack gap="xs" isFlexible>
                    <AppText variant="heading" role="heading">
                        {t(`${name}.title`)}
                    </AppText>
                    <AppText color="foregroundSecondary">{t(`${name}.description`)}</AppText>
                </VStack>
                <CharacterView size={96} expression="happy" tool={tool} />
            </HStack>
            <Step answers={answers} onChange={updateAnswers} />
        </ScreenLayout>
    );
}
