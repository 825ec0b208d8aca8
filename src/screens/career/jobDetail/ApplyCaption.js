// The line above Apply: what is sent to whom, or what the résumé still needs.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    AppText,
    BottomSheet,
    ListRow,
    ListSection,
    Touchable,
} from '../../../components/ui';
import { useNavigation } from '@react-navigation/native';
import { spacing } from '../../../theme';

// The five statements that consent to third-party provision requires under PIPA article 17.
const CONSENT_ITEMS = ['recipient', 'purpose', 'data', 'retention', 'refusal'];
const HIT_SLOP = { top: spacing.xl, bottom: spacing.xs };

function CaptionLink({ text, linkText, color, onPress }) {
    return (
        <Touchable hitSlop={HIT_SLOP} onPress={onPress}>
            <AppText variant="caption" align="center" color={color}>
                {text}
                {' · '}
                <AppText variant="caption" weight="semiBold" color="brand">
                    {linkText}
                </AppText>
            </AppText>
        </Touchable>
    );
}

export function ApplyCaption({ posting: { clinicName, missingRequirements }, draftStatus }) {
    const { t } = useTranslation('career');
    const navigation = useNavigation();
    const [isConsentOpen, setIsConsentOpen] = useState(false);
    const closeConsent = () => setIsConsentOpen(false);

    if (draftStatus) {
        return (
            <CaptionLink
                color="caution"
                text={t(`resume:blocked.${draftStatus}`)}
                linkText={t('resume:blocked.action')}
                onPress={() => navigation.navigate('ResumeEditor')}
            />
        );
    }
    if (missingRequirements.length > 0) {
        const requirements = missingRequirements
            .map(name => t(`apply.requirements.${name}`))
            .join(', ');
        return (
            <CaptionLink
                color="caution"
                text={t('apply.missing', { requirements })}
                linkText={t('apply.finishResume')}
                onPress={() => navigation.navigate('ResumeEditor')}
            />
        );
    }
    return (
        <>
            <CaptionLink
                text={t('apply.caption', { clinicName })}
                linkText={t('apply.details')}
                onPress={() => setIsConsentOpen(true)}
            />
            <BottomSheet
                isOpen={isConsentOpen}
                title={t('consent.title')}
                description={t('consent.description')}
                footer={<ActionButton label={t('actions.ok')} onPress={closeConsent} />}
                onClose={closeConsent}
            >
                <ListSection>
                    {CONSENT_ITEMS.map(name => (
                        <ListRow
                            key={name}
                            title={t(`consent.${name}.title`)}
                            description={t(`consent.${name}.description`, { clinicName })}
                        />
                    ))}
                </ListSection>
            </BottomSheet>
        </>
    );
}
