import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useProviderAuthorization } from '../../components/auth/useProviderAuthorization';
import {
    ConfirmSheet,
    InlineBanner,
    ListSection,
    QueryContent,
    ScreenLayout,
    SkeletonRows,
} from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import {
    useLinkIdentityMutation,
    useListIdentitiesQuery,
    useUnlinkIdentityMutation,
} from '../../services/generated/endpoints';
import { ENUMS } from '../../services/generated/schemas';
import { disconnectSdk } from '../../services/providerSdk.service';
import { showToast } from '../../services/toast.service';
import { selectPreferences, updatePreferences } from '../../store/preferencesSlice';
import { SignInMethodRow } from './SignInMethodRow';

function UnlinkSheet({ provider, isOpen, onClose }) {
    const { t } = useTranslation('settings');
    const dispatch = useDispatch();
    const { signIn } = useAdapters();
    const { lastSignInProvider } = useSelector(selectPreferences);
    const [unlinkIdentity] = useUnlinkIdentityMutation();
    const names = { provider: t(`auth:Provider.${provider}`) };

    async function unlinkProvider() {
        const { needsManualAppleRevocation } = await unlinkIdentity({ provider }).unwrap();
        disconnectSdk(signIn[provider]);
        // A "Last used" mark on this provider would now lead to a new, empty account.
        if (provider === lastSignInProvider) {
            dispatch(updatePreferences({ lastSignInProvider: null }));
        }
        const messageKey = needsManualAppleRevocation ? 'unlinkedExceptApple' : 'unlinkedProvider';
        showToast(t(`methods.${messageKey}`, names));
    }

    return (
        <ConfirmSheet
            isOpen={isOpen}
            title={t('methods.unlinkTitle', names)}
            description={t('methods.unlinkDescription', names)}
            confirmLabel={t('methods.unlink')}
            isDestructive
            onConfirm={unlinkProvider}
            onClose={onClose}
        />
    );
}

function SignInMethodList({ identities }) {
    const { t } = useTranslation('settings');
    const [linkIdentity] = useLinkIdentityMutation();
    // provider outlives isOpen, so that the sheet keeps its text while it closes.
    const [unlinkSheet, setUnlinkSheet] = useState({ isOpen: false });
    const openUnlinkSheet =
        identities.length > 1 ? provider => setUnlinkSheet({ isOpen: true, provider }) : undefined;

    const { authorizeProvider, busyProvider } = useProviderAuthorization(
        async (provider, providerCredential) => {
            await linkIdentity({ provider, providerCredential }).unwrap();
            showToast(t('methods.linkedProvider', { provider: t(`auth:Provider.${provider}`) }));
        },
    );

    return (
        <>
            <ListSection footnote={t('methods.footnote')}>
                {ENUMS.Provider.map(provider => {
                    const identity = identities.find(each => each.provider === provider);
                    return (
                        <SignInMethodRow
                            key={provider}
                            provider={provider}
                            identity={identity}
                            isBusy={provider === busyProvider}
                            isDisabled={busyProvider !== null}
                            onPress={identity ? openUnlinkSheet : authorizeProvider}
                        />
                    );
                })}
            </ListSection>
            <UnlinkSheet
                {...unlinkSheet}
                onClose={() => setUnlinkSheet({ ...unlinkSheet, isOpen: false })}
            />
        </>
    );
}

export function SignInMethodsScreen() {
    const { t } = useTranslation('settings');
    const identitiesQuery = useListIdentitiesQuery();
    return (
        <ScreenLayout title={t('methods.title')} onRefresh={identitiesQuery.refetch}>
            <InlineBanner tone="brand" icon="link-variant" message={t('methods.explanation')} />
            <QueryContent
                query={identitiesQuery}
                skeleton={<SkeletonRows rowCount={ENUMS.Provider.length} hasLeading />}
            >
                {identities => <SignInMethodList identities={identities} />}
            </QueryContent>
        </ScreenLayout>
    );
}
