import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ClinicDetails } from '../../../components/recruiter/ClinicDetails';
import {
    ActionButton,
    AppText,
    Card,
    CharacterView,
    InlineBanner,
    ListRow,
    ListSection,
    QueryContent,
    Skeleton,
    SkeletonSections,
    VStack,
} from '../../../components/ui';

const SKELETON = (
    <SkeletonSections rowCounts={[3]}>
        <Card gap="md" align="center">
            <Skeleton width={112} height={112} radius={56} />
            <Skeleton width="70%" height={20} />
            <Skeleton width="90%" />
            <Skeleton height={52} />
        </Card>
    </SkeletonSections>
);

const APPEARANCES_BY_STATUS = {
    unsubmitted: { expression: 'idle', tool: 'chart', buttonVariant: 'filled' },
    pending: { expression: 'idle', tool: 'mirror', buttonVariant: 'tinted' },
    approved: { expression: 'happy', buttonVariant: 'tinted' },
    rejected: { expression: 'worried', buttonVariant: 'filled', showsReason: true },
    revoked: { expression: 'worried', buttonVariant: 'filled', showsReason: true },
};
const ICONS_BY_STEP = {
    submit: 'file-certificate-outline',
    review: 'shield-check-outline',
    publish: 'bullhorn-outline',
};

function StatusCard({ clinic }) {
    const { t } = useTranslation('recruiter');
    const navigation = useNavigation();
    const status = clinic?.status ?? 'unsubmitted';
    const { expression, tool, buttonVariant, showsReason } = APPEARANCES_BY_STATUS[status];
    const formRoute = status === 'approved' ? 'ClinicContact' : 'ClinicVerification';
    return (
        <Card gap="lg">
            <VStack gap="xs" align="center">
                <CharacterView size={124} expression={expression} tool={tool} />
                <AppText variant="subheading" align="center" role="heading">
                    {t(`verification.${status}.title`)}
                </AppText>
                <AppText variant="secondary" align="center">
                    {t(`verification.${status}.description`)}
                </AppText>
            </VStack>
            {showsReason && (
                <InlineBanner
                    tone="critical"
                    icon="alert-circle-outline"
                    title={t('verification.reason')}
                    message={clinic.reviewReason}
                />
            )}
            <ActionButton
                label={t(`verification.${status}.action`)}
                variant={buttonVariant}
                onPress={() => navigation.navigate(formRoute)}
            />
        </Card>
    );
}

function VerificationSteps() {
    const { t } = useTranslation('recruiter');
    return (
        <ListSection title={t('verification.stepsTitle')}>
            {Object.entries(ICONS_BY_STEP).map(([step, icon]) => (
                <ListRow
                    key={step}
                    icon={icon}
                    title={t(`verification.steps.${step}.title`)}
                    description={t(`verification.steps.${step}.description`)}
                />
            ))}
        </ListSection>
    );
}

/** The clinic's verification status, the next action and the submitted details. */
export function VerificationStatus({ clinicQuery }) {
    return (
        <QueryContent query={clinicQuery} skeleton={SKELETON}>
            {({ clinic }) => (
                <>
                    <StatusCard clinic={clinic} />
                    {clinic ? <ClinicDetails clinic={clinic} /> : <VerificationSteps />}
                </>
            )}
        </QueryContent>
    );
}
