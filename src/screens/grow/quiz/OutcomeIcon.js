import { AppIcon } from '../../../components/ui';

export function OutcomeIcon({ isCorrect, size = 22 }) {
    return isCorrect ? (
        <AppIcon name="check-circle" size={size} color="brand" />
    ) : (
        <AppIcon name="close-circle" size={size} color="critical" />
    );
}
