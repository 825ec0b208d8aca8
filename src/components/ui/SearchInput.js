import debounce from 'lodash.debounce';
import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { UncontrolledInput } from './UncontrolledInput';

const DEFAULT_DEBOUNCE_MS = 300;

/**
 * Owns its text, so a keystroke renders nothing else. onSearch must be stable, like a state
 * setter; it receives the trimmed text after debounceMs. ref.clear() empties the field.
 */
export function SearchInput({ placeholder, debounceMs = DEFAULT_DEBOUNCE_MS, onSearch, ref }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useStyles();
    const [text, setText] = useState('');
    const scheduleSearch = useMemo(() => debounce(onSearch, debounceMs), [debounceMs, onSearch]);
    useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

    function changeText(nextText) {
        setText(nextText);
        scheduleSearch(nextText.trim());
    }

    function clearText() {
        changeText('');
        scheduleSearch.flush();
    }
    useImperativeHandle(ref, () => ({ clear: clearText }));

    return (
        <HStack gap="sm" style={styles.field}>
            <AppIcon name="magnify" />
            <UncontrolledInput
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                placeholderTextColor={colors.foregroundSecondary}
                value={text}
                onChangeText={changeText}
                onSubmitEditing={scheduleSearch.flush}
                returnKeyType="search"
                autoCapitalize="none"
                autoCorrect={false}
                style={styles.input}
            />
            {text !== '' && (
                <IconButton
                    icon="close-circle"
                    label={t('actions.clearSearch')}
                    size={18}
                    color="foregroundTertiary"
                    onPress={clearText}
                />
            )}
        </HStack>
    );
}

const useStyles = createStyles(colors => ({
    field: {
        paddingLeft: spacing.md,
        borderRadius: radii.input,
        backgroundColor: colors.mutedBackground,
    },
    input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
}));
