import { AppText } from './AppText';

/** A field's error, which screen readers announce. It renders nothing without message. */
export function ErrorText({ message, style }) {
    return message ? (
        <AppText variant="secondary" color="critical" role="alert" aria-live="polite" style={style}>
            {message}
        </AppText>
    ) : null;
}
