import { useImperativeHandle, useRef, useState } from 'react';
import { formatNumber } from '../../utils/formatting';
import { countCodePoints } from '../../utils/text';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { UncontrolledInput } from './UncontrolledInput';
import { useInputBoxStyles } from './useInputBoxStyles';

// A single-line field shows its counter only near the limit.
const COUNTER_THRESHOLD_RATIO = 0.8;

/** A labelled text field. lengthLimit shows a counter and never truncates. */
export function FormInput({
    label,
    hint,
    error,
    value,
    lengthLimit,
    onChange,
    onBlur,
    style,
    ref,
    ...inputProps
}) {
    const styles = useInputBoxStyles();
    const [isFocused, setIsFocused] = useState(false);
    const text = value ?? '';
    const length = countCodePoints(text);
    const hasCounter =
        lengthLimit > 0 && (inputProps.multiline || length > lengthLimit * COUNTER_THRESHOLD_RATIO);
    const counter = hasCounter && (
        <AppText variant="caption" color={length > lengthLimit ? 'critical' : undefined} isTabular>
            {formatNumber(length)} / {formatNumber(lengthLimit)}
        </AppText>
    );

    const frameRef = useRef(null);
    const inputRef = useRef(null);
    useImperativeHandle(
        ref,
        () => ({
            focus() {
                inputRef.current?.focus();
                frameRef.current?.focus();
            },
        }),
        [],
    );

    function handleBlur() {
        setIsFocused(false);
        onBlur?.();
    }

    return (
        <FieldFrame ref={frameRef} label={label} hint={hint} error={error} accessory={counter}>
            <UncontrolledInput
                ref={inputRef}
                aria-label={label}
                value={text}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={handleBlur}
                style={[
                    styles.box,
                    inputProps.multiline && styles.multiline,
                    isFocused && styles.focused,
                    error && styles.invalid,
                    style,
                ]}
                {...inputProps}
            />
        </FieldFrame>
    );
}
