import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { HStack, VStack } from './Stack';
import { Touchable } from './Touchable';
import { useInputBoxStyles } from './useInputBoxStyles';

/** A labelled field that shows `text` and opens a picker. children appear under it. */
export function PickerField({
    label,
    hint,
    error,
    text,
    placeholder,
    icon = 'chevron-down',
    onPress,
    ref,
    children,
}) {
    const styles = useInputBoxStyles();
    return (
        <FieldFrame ref={ref} label={label} hint={hint} error={error}>
            <Touchable
                aria-label={`${label}, ${text || placeholder}`}
                onPress={() => onPress()}
                style={[styles.box, error && styles.invalid]}
            >
                <HStack gap="sm">
                    <VStack isFlexible>
                        <AppText color={text ? 'foreground' : 'foregroundTertiary'}>
                            {text || placeholder}
                        </AppText>
                    </VStack>
                    <AppIcon name={icon} />
                </HStack>
            </Touchable>
            {children}
        </FieldFrame>
    );
}
