import { Switch } from 'react-native';
import { illustrationColors, useTheme } from '../../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ value, isDisabled, onChange, ...rowProps }) {
    const { colors } = useTheme();
    const toggle = (
        <Switch
            accessible
            aria-checked={value}
            aria-label={rowProps.title}
            value={value}
            disabled={isDisabled}
            onValueChange={onChange}
            trackColor={{ true: colors.brand, false: colors.inputBorder }}
            thumbColor={illustrationColors.white}
        />
    );
    return <ListRow trailing={toggle} {...rowProps} />;
}
