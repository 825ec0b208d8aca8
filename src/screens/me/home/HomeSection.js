import { useTranslation } from 'react-i18next';
import {
    getVisibleData,
    InlineBanner,
    ScrollBody,
    StaleDataBanner,
    VStack,
} from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { createStyles, spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';
import { CareCard, CareCardSkeleton } from './CareCard';
import { CharacterRoom } from './CharacterRoom';
import { TodayOverview } from './TodayOverview';
import { useCharacterCare } from './useCharacterCare';
import { useCurrentTime } from './useCurrentTime';

// The room already shows the character, so a failure is a banner instead of ErrorPlaceholder.
function CarePlaceholder({ query }) {
    const { t } = useTranslation();
    if (!query.isError) {
        return <CareCardSkeleton />;
    }
    return (
        <InlineBanner
            tone="caution"
            icon="alert-circle-outline"
            message={getErrorMessage(query.error)}
            actionLabel={t('actions.retry')}
            onAction={query.refetch}
        />
    );
}

export function HomeSection() {
    const styles = useStyles();
    const now = useCurrentTime();
    const { journal } = useServices();
    const { query, feedCharacter, petCharacter } = useCharacterCare();
    const character = getVisibleData(query);
    return (
        <ScrollBody onRefresh={() => Promise.all([query.refetch(), journal.syncRecords()])}>
            <VStack style={styles.fullBleed}>
                <CharacterRoom character={character} now={now} onPet={petCharacter} />
            </VStack>
            {character ? (
                <>
                    <StaleDataBanner query={query} />
                    <CareCard
                        character={character}
                        now={now}
                        onFeed={feedCharacter}
                        onPet={petCharacter}
                    />
                </>
            ) : (
                <CarePlaceholder query={query} />
            )}
            <TodayOverview />
        </ScrollBody>
    );
}

const useStyles = createStyles(() => ({
    fullBleed: { marginHorizontal: -spacing.lg, marginTop: -spacing.lg },
}));
