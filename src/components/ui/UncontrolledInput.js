// The app's only TextInput. Writing text back while the user types, or setting maxLength, splits
// Hangul syllables, so the native field owns its text and `value` only resets it.
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { createStyles, textVariants, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from './AppText';

function NativeField({ value, onChangeText, style, ref, ...inputProps }) {
    const { colors } = useTheme();
    const styles = useStyles();
    const inputRef = useRef(null);
    const nativeTextRef = useRef(value);
    const [instance, setInstance] = useState({ key: 0, initialText: value });

    useImperativeHandle(
        ref,
        () => ({
            focus: () => inputRef.current?.focus(),
            blur: () => inputRef.current?.blur(),
        }),
        [],
    );

    useLayoutEffect(() => {
        if (value === nativeTextRef.current) {
            return;
        }
        nativeTextRef.current = value;
        if (value === '') {
            // Unlike a remount, clearing keeps the keyboard open.
            inputRef.current.clear();
        } else {
            setInstance(({ key }) => ({ key: key + 1, initialText: value }));
        }
    }, [value]);

    function handleChangeText(text) {
        nativeTextRef.current = text;
        onChangeText(text);
    }

    return (
        <TextInput
            key={instance.key}
            ref={inputRef}
            defaultValue={instance.initialText}
            onChangeText={handleChangeText}
            placeholderTextColor={colors.foregroundTertiary}
            cursorColor={colors.brand}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.input, style]}
            {...inputProps}
        />
    );
}

export function UncontrolledInput(props) {
    const { colors } = useTheme();
    // A change of text colour resets the native text to defaultValue. A remount starts from value.
    return <NativeField key={colors.foreground} {...props} />;
}

const useStyles = createStyles(colors => ({
    // lineHeight is omitted because it misaligns a single-line field on iOS.
    input: {
        padding: 0,
        color: colors.foreground,
        fontFamily: textVariants.body.fontFamily,
        fontSize: textVariants.body.fontSize,
    },
}));
