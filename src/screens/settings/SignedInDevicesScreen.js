import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    ConfirmSheet,
    ListRow,
    ListSection,
    QueryContent,
    ScreenLayout,
    SkeletonSections,
    StatePlaceholder,
    StatusLabel,
} from '../../components/ui';
import {
    useListSignedInDevicesQuery,
    useSignOutDeviceMutation,
    useSignOutOtherDevicesMutation,
} from '../../services/generated/endpoints';
import { showToast } from '../../services/toast.service';
import { formatRelativeTime, joinDetails } from '../../utils/formatting';

/** A button that calls onSignOut after a confirmation whose heading is title. */
function RemoteSignOutButton({ title, onSignOut, ...buttonProps }) {
    const { t } = useTranslation('settings');
    const [isOpen, setIsOpen] = useState(false);

    async function signOutRemotely() {
        await onSignOut();
        showToast(t('devices.signedOut'));
    }

    return (
        <>
            <ActionButton variant="outlined" onPress={() => setIsOpen(true)} {...buttonProps} />
            <ConfirmSheet
                isOpen={isOpen}
                title={title}
                description={t('devices.signOutDescription')}
                confirmLabel={t('signOut.action')}
                isDestructive
                onConfirm={signOutRemotely}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
}

/** @param {{device: import('../../services/generated/types').SignedInDevice}} props */
function DeviceRow({ device }) {
    const { t } = useTranslation('settings');
    const [signOutDevice] = useSignOutDeviceMutation();
    const name = device.deviceName || t('devices.unnamed');
    const providerName = t(`auth:Provider.${device.provider}`);
    if (device.isCurrent) {
        return (
            <ListRow
                icon="cellphone-check"
                title={name}
                description={providerName}
                trailing={<StatusLabel tone="brand" label={t('devices.active')} />}
            />
        );
    }
    return (
        <ListRow
            icon="cellphone"
            title={name}
            description={joinDetails(providerName, formatRelativeTime(device.lastActiveAt))}
            trailing={
                <RemoteSignOutButton
                    label={t('signOut.action')}
                    accessibilityLabel={t('devices.signOutDevice', { name })}
                    size="small"
                    title={t('devices.signOutDeviceTitle', { name })}
                    onSignOut={() => signOutDevice({ deviceId: device.id }).unwrap()}
                />
            }
        />
    );
}

const renderDevice = device => <DeviceRow key={device.id} device={device} />;

function OtherDevices({ devices }) {
    const { t } = useTranslation('settings');
    if (devices.length === 0) {
        return (
            <StatePlaceholder
                title={t('devices.empty.title')}
                description={t('devices.empty.description')}
            />
        );
    }
    return (
        <ListSection title={t('devices.others')} footnote={t('devices.footnote')}>
            {devices.map(renderDevice)}
        </ListSection>
    );
}

export function SignedInDevicesScreen() {
    const { t } = useTranslation('settings');
    const devicesQuery = useListSignedInDevicesQuery();
    const [signOutOtherDevices] = useSignOutOtherDevicesMutation();
    const otherDevices = devicesQuery.currentData?.filter(device => !device.isCurrent) ?? [];
    const footer = otherDevices.length > 0 && (
        <RemoteSignOutButton
            label={t('devices.signOutOthers')}
            tone="critical"
            title={t('devices.signOutOthersTitle')}
            onSignOut={() => signOutOtherDevices().unwrap()}
        />
    );
    return (
        <ScreenLayout title={t('devices.title')} footer={footer} onRefresh={devicesQuery.refetch}>
            <QueryContent query={devicesQuery} skeleton={<SkeletonSections rowCounts={[1, 1]} />}>
                {devices => (
                    <>
                        <ListSection title={t('devices.current')}>
                            {devices.filter(device => device.isCurrent).map(renderDevice)}
                        </ListSection>
                        <OtherDevices devices={otherDevices} />
                    </>
                )}
            </QueryContent>
        </ScreenLayout>
    );
}
