// Two steps: the address, then the code that was mailed to it.
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    AppText,
    FormField,
    HStack,
    ScreenLayout,
    TextButton,
    VStack,
} from '../../components/ui';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useScreenExit } from '../../hooks/useScreenExit';
import {
    useConfirmEmailMutation,
    useSendEmailCodeMutation,
} from '../../services/generated/endpoints';
import { CONSTRAINTS } from '../../services/generated/schemas';
import { showToast } from '../../services/toast.service';

function StepLayout({ heading, description, submitLabel, onSubmit, children }) {
    const { t } = useTranslation('notifications');
    return (
        <ScreenLayout
            title={t('email.address')}
            hasCardBackground
            footer={<ActionButton label={submitLabel} onPress={onSubmit} />}
        >
            <VStack gap="sm">
                <AppText variant="heading" role="heading">
                    {heading}
                </AppText>
                <AppText color="foregroundSecondary">{description}</AppText>
            </VStack>
            {children}
        </ScreenLayout>
    );
}

function AddressStep({ form, onSubmit }) {
    const { t } = useTranslation('notifications');
    return (
        <StepLayout
            heading={t('email.addressHeading')}
            description={t('email.addressDescription')}
            submitLabel={t('email.sendCode')}
            onSubmit={onSubmit}
        >
            <FormField
                control={form.control}
                name="address"
                label={t('email.address')}
                constraints={CONSTRAINTS.EmailCodeRequest.address}
                placeholder="name@example.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
            />
        </StepLayout>
    );
}

function CodeStep({ address, onResend, onChangeAddress, onConfirmed }) {
    const { t } = useTranslation('notifications');
    const [confirmEmail] = useConfirmEmailMutation();
    const form = useForm({ defaultValues: { code: '' } });
    const submitCode = useFormSubmit(form, async values => {
        await confirmEmail({ emailConfirmationRequest: values }).unwrap();
        showToast(t('email.confirmed'));
        onConfirmed();
    });

    async function resendCode() {
        await onResend();
        form.reset();
        showToast(t('email.resent'));
    }

    return (
        <StepLayout
            heading={t('email.codeHeading')}
            description={t('email.codeDescription', { address })}
            submitLabel={t('email.confirm')}
            onSubmit={submitCode}
        >
            <FormField
                control={form.control}
                name="code"
                label={t('email.code')}
                constraints={CONSTRAINTS.EmailConfirmationRequest.code}
                patternMessage={t('email.codeFormat')}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
            />
            <HStack gap="xl" isWrapping>
                <TextButton label={t('email.resend')} onPress={resendCode} />
                <TextButton
                    label={t('email.changeAddress')}
                    color="foregroundSecondary"
                    onPress={onChangeAddress}
                />
            </HStack>
        </StepLayout>
    );
}

export function EmailConfirmationScreen() {
    const [, exitScreen] = useScreenExit();
    const [sendEmailCode] = useSendEmailCodeMutation();
    const [pendingAddress, setPendingAddress] = useState(null);
    const addressForm = useForm({ defaultValues: { address: '' } });
    const sendCode = address => sendEmailCode({ emailCodeRequest: { address } }).unwrap();
    const submitAddress = useFormSubmit(addressForm, async ({ address }) => {
        await sendCode(address);
        setPendingAddress(address.trim());
    });

    if (pendingAddress === null) {
        return <AddressStep form={addressForm} onSubmit={submitAddress} />;
    }
    return (
        <CodeStep
            address={pendingAddress}
            onResend={() => sendCode(pendingAddress)}
            onChangeAddress={() => setPendingAddress(null)}
            onConfirmed={exitScreen}
        />
    );
}
