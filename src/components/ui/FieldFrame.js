import { useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { ScrollToViewContext } from './ScrollBody';
import { HStack } from './Stack';

/**
 * The label, hint and error message around a form control.
 * ref.focus() scrolls the field into view, which react-hook-form calls on an invalid field.
 */
export function FieldFrame({ label, hint, error, accessory, ref, children }) {
    const styles = useStyles();
    const viewRef = useRef(null);
    const scrollToView = useContext(ScrollToViewContext);
    useImperativeHandle(ref, () => ({ focus: () => scrollToView(viewRef.current) }), [
        scrollToView,
    ]);
    return (
        <View ref={viewRef} collapsable={false} style={styles.field}>
            <HStack gap="sm" justify="space-between">
                <AppText variant="secondary" weight="semiBold" style={styles.label}>
                    {label}
                </AppText>
                {accessory}
            </HStack>
            {children}
            <ErrorText message={error} />
            {hint ? <AppText variant="caption">{hint}</AppText> : null}
        </View>
    );
}

const useStyles = createStyles(() => ({
    field: { gap: 6 },
    label: { flexShrink: 1 },
}));
