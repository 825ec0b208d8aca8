import { useTranslation } from 'react-i18next';
import { METER_COLORS } from '../../../assets/character/room';
import {
    ActionButton,
    AppText,
    Card,
    HStack,
    ProgressMeter,
    Skeleton,
    SkeletonGroup,
    VStack,
} from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { countCooldownMinutes, getMeterLevel } from './characterState';

function CareMeter({ name, value }) {
    const { t } = useTranslation('me');
    const label = t(`care.${name}.label`);
    return (
        <VStack gap="sm" isFlexible>
            <HStack justify="space-between" isWrapping>
                <AppText variant="secondary">{label}</AppText>
                <AppText variant="secondary" weight="semiBold">
                    {t(`care.${name}.${getMeterLevel(value)}`)}
                </AppText>
            </HStack>
            <ProgressMeter progress={value / 100} label={label} color={METER_COLORS[name]} />
        </VStack>
    );
}

export function CareCardSkeleton() {
    return (
        <SkeletonGroup>
            <Card>
                <HStack gap="lg">
                    {Object.keys(METER_COLORS).map(name => (
                        <VStack key={name} gap="md" isFlexible>
                            <Skeleton width="50%" height={14} />
                            <Skeleton height={8} />
                            <Skeleton height={52} />
                        </VStack>
                    ))}
                </HStack>
            </Card>
        </SkeletonGroup>
    );
}

/** @param {{character: import('../../../services/generated/types').CharacterResponse}} props */
export function CareCard({ character, now, onFeed, onPet }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const minuteCount = countCooldownMinutes(character, now);
    const petCount = character.remainingPetCount;
    return (
        <Card gap="md">
            <HStack gap="lg" align="flex-end">
                <CareMeter name="hunger" value={character.hunger} />
                <CareMeter name="affection" value={character.affection} />
            </HStack>
            <HStack gap="lg" align="stretch">
                <ActionButton
                    label={minuteCount > 0 ? t('care.feedIn', { minuteCount }) : t('care.feed')}
                    accessibilityLabel={minuteCount > 0 ? undefined : t('care.feedLabel')}
                    icon={minuteCount > 0 ? 'timer-sand' : 'food-apple-outline'}
                    variant="tinted"
                    tone="caution"
                    isDisabled={minuteCount > 0}
                    onPress={onFeed}
                    style={styles.button}
                />
                <ActionButton
                    label={petCount > 0 ? t('care.pet', { petCount }) : t('care.petTomorrow')}
                    icon="hand-heart-outline"
                    variant="tinted"
                    tone="critical"
                    isDisabled={petCount === 0}
                    onPress={onPet}
                    style={styles.button}
                />
            </HStack>
        </Card>
    );
}

const useStyles = createStyles(() => ({
    button: { flex: 1, paddingHorizontal: spacing.sm },
}));
