import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BookCover } from '../../../components/ebooks/BookCover';
import {
    ActionButton,
    AppText,
    Card,
    FieldFrame,
    HStack,
    InlineBanner,
    VStack,
} from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { useServices } from '../../../hooks/useServices';
import { getErrorMessage } from '../../../utils/errorMessages';

/** Uploads a picked image and sets the form's coverKey. onUploadingChange brackets the upload. */
export function CoverField({ control, onUploadingChange }) {
    const { t } = useTranslation('admin');
    const { links, photoPicker } = useAdapters();
    const { media } = useServices();
    const { field, fieldState } = useController({ control, name: 'coverKey' });
    const [title, topic, year] = useWatch({ control, name: ['title', 'topic', 'year'] });
    const [uploadErrorCode, setUploadErrorCode] = useState(null);
    const [isPermissionDenied, setIsPermissionDenied] = useState(false);

    async function uploadCover(photo) {
        onUploadingChange(true);
        try {
            field.onChange(await media.uploadMedia(photo, 'cover'));
        } catch (error) {
            // Above the limit for any upload, the server's code does not name the limit for images.
            setUploadErrorCode(error.status === 413 ? 'image_too_large' : error.code ?? 'unknown');
        } finally {
            onUploadingChange(false);
        }
    }

    async function pickCover() {
        const { status, photos } = await photoPicker.pickPhotos({ source: 'library', limit: 1 });
        setIsPermissionDenied(status === 'denied');
        setUploadErrorCode(status === 'failed' ? 'unreadable_image' : null);
        if (status === 'picked') {
            await uploadCover(photos[0]);
        }
    }

    const ebook = {
        title: title || t('editor.fields.title'),
        topic: topic ?? 'periodontics',
        year,
        coverKey: field.value,
    };
    return (
        <FieldFrame
            ref={field.ref}
            label={t('cover.label')}
            error={
                uploadErrorCode
                    ? getErrorMessage({ code: uploadErrorCode })
                    : fieldState.error?.message
            }
        >
            <Card>
                <HStack gap="lg">
                    <BookCover ebook={ebook} width={76} />
                    <VStack gap="md" isFlexible>
                        <AppText variant="secondary">{t('cover.hint')}</AppText>
                        <HStack gap="sm" isWrapping>
                            <ActionButton
                                size="small"
                                variant="tinted"
                                icon="image-outline"
                                label={t('cover.upload')}
                                onPress={pickCover}
                            />
                            {field.value !== null && (
                                <ActionButton
                                    size="small"
                                    variant="tinted"
                                    tone="neutral"
                                    label={t('cover.remove')}
                                    onPress={() => field.onChange(null)}
                                />
                            )}
                        </HStack>
                    </VStack>
                </HStack>
            </Card>
            {isPermissionDenied && (
                <InlineBanner
                    tone="caution"
                    message={t('cover.permissionDenied')}
                    actionLabel={t('actions.openSettings')}
                    onAction={links.openAppSettings}
                />
            )}
        </FieldFrame>
    );
}
