import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ProviderMark } from '../../components/auth/ProviderMark';
import { useProviderColors } from '../../components/auth/useProviderColors';
import { ActionButton, AppText, ListRow, StatusLabel } from '../../components/ui';
import { createStyles, radii } from '../../theme';

function ProviderTile({ provider, isBusy }) {
    const styles = useStyles();
    const { fill, border, label } = useProviderColors(provider);
    return (
        <View style={[styles.tile, { backgroundColor: fill, borderColor: border }]} aria-hidden>
            {isBusy ? <ActivityIndicator color={label} /> : <ProviderMark provider={provider} />}
        </View>
    );
}

/**
 * identity is undefined while provider is not linked. The row has no button without onPress.
 * @param {{identity?: import('../../services/generated/types').LinkedIdentity}} props
 */
export function SignInMethodRow({ provider, identity, isBusy, isDisabled, onPress }) {
    const { t } = useTranslation('settings');
    const providerName = t(`auth:Provider.${provider}`);
    const accountName = identity?.email ?? identity?.displayName;
    const actionName = identity ? 'unlink' : 'link';
    const button = onPress && (
        <ActionButton
            label={t(`methods.${actionName}`)}
            accessibilityLabel={t(`methods.${actionName}Provider`, { provider: providerName })}
            variant={identity ? 'outlined' : 'tinted'}
            size="small"
            isDisabled={isDisabled}
            // No promise is returned, because a pending SDK call would keep the button busy.
            onPress={() => {
                onPress(provider);
            }}
        />
    );
    return (
        <ListRow
            leading={<ProviderTile provider={provider} isBusy={isBusy} />}
            title={providerName}
            description={identity ? undefined : t('methods.notLinked')}
            trailing={button}
        >
            {identity && <StatusLabel tone="brand" label={t('methods.linked')} />}
            {accountName ? (
                <AppText variant="caption" numberOfLines={1}>
                    {accountName}
                </AppText>
            ) : null}
        </ListRow>
    );
}

const useStyles = createStyles(() => ({
    tile: {
        width: 44,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radii.input,
    },
}));
