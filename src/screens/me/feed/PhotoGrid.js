import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { JournalPhoto } from '../../../components/me/JournalPhoto';
import { HStack, VStack } from '../../../components/ui';
import { createStyles } from '../../../theme';

// The photo indexes of each row, by the number of photos.
const ROWS_BY_PHOTO_COUNT = {
    1: [[0]],
    2: [[0, 1]],
    3: [[0], [1, 2]],
    4: [
        [0, 1],
        [2, 3],
    ],
};

/** Fills the remaining height of its parent. */
export function PhotoGrid({ photoKeys }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <VStack gap="sm" isFlexible style={styles.grid}>
            {ROWS_BY_PHOTO_COUNT[photoKeys.length].map(indexes => (
                <HStack key={indexes[0]} gap="sm" align="stretch" isFlexible>
                    {indexes.map(index => (
                        <JournalPhoto
                            key={index}
                            photoKey={photoKeys[index]}
                            label={t('photos.open', { number: index + 1 })}
                            onPress={() => navigation.navigate('PhotoViewer', { photoKeys, index })}
                            style={styles.photo}
                        />
                    ))}
                </HStack>
            ))}
        </VStack>
    );
}

const useStyles = createStyles(() => ({
    grid: { minHeight: 140 },
    photo: { flex: 1 },
}));
