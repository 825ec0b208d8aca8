// Previews a CSV or XLSX fee table, then imports the same file.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
    ActionButton,
    InlineBanner,
    ListRow,
    ListSection,
    ScreenLayout,
    SkeletonRows,
    TextButton,
} from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { useScreenExit } from '../../../hooks/useScreenExit';
import { useServices } from '../../../hooks/useServices';
import { ApiError } from '../../../services/apiError';
import { generatedApi } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { getErrorMessage } from '../../../utils/errorMessages';
import { logError } from '../../../utils/logger';
import { ImportReport } from './ImportReport';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const TEMPLATE_COLUMNS = ['code', 'name', 'tier', 'amount', 'date'];

function FormatGuide() {
    const { t } = useTranslation('fees');
    return (
        <>
            <ListSection title={t('import.template')} footnote={t('import.templateNote')}>
                {TEMPLATE_COLUMNS.map(column => (
                    <ListRow
                        key={column}
                        title={t(`import.columns.${column}.header`)}
                        value={t(`import.columns.${column}.example`)}
                    />
                ))}
            </ListSection>
            <ListSection title={t('import.hira')} footnote={t('import.limits')}>
                <ListRow title={t('import.hiraFile')} description={t('import.hiraDescription')} />
            </ListSection>
        </>
    );
}

export function FeeImportScreen() {
    const { t } = useTranslation('fees');
    const dispatch = useDispatch();
    const { documentPicker, files } = useAdapters();
    const { media } = useServices();
    const [{ file, report, error }, setPreview] = useState({});
    const [, exitScreen] = useScreenExit();

    useEffect(
        () => () => {
            if (file) {
                documentPicker
                    .deleteCopy(file)
                    .catch(deleteError => logError('Deleting the picked copy failed', deleteError));
            }
        },
        [documentPicker, file],
    );

    async function requestPreview(pickedFile) {
        if ((await files.getFileSize(pickedFile.uri)) > MAX_FILE_BYTES) {
            throw new ApiError({ code: 'table_too_large' });
        }
        return media.postFile('/admin/fee-imports/preview', pickedFile);
    }

    async function chooseFile() {
        const pickedFile = await documentPicker.pickDocument('table');
        if (!pickedFile) {
            return;
        }
        // Removes the previous file's Import button while this file is being read.
        setPreview({ file: pickedFile });
        try {
            setPreview({ file: pickedFile, report: await requestPreview(pickedFile) });
        } catch (previewError) {
            setPreview({ file: pickedFile, error: previewError });
        }
    }

    async function importFile() {
        const { newCount, changedCount } = await media.postFile('/admin/fee-imports', file);
        dispatch(generatedApi.util.invalidateTags(['fees']));
        showToast(t('import.done', { newCount, changedCount }));
        exitScreen();
    }

    const isReading = Boolean(file) && !report && !error;
    const isValid = report?.invalidCount === 0;
    const writeCount = isValid ? report.newCount + report.changedCount : 0;
    const footer = isValid ? (
        <ActionButton
            key="import"
            label={writeCount > 0 ? t('import.apply', { count: writeCount }) : t('import.upToDate')}
            isDisabled={writeCount === 0}
            onPress={importFile}
        />
    ) : (
        <ActionButton
            key="choose"
            icon="file-upload-outline"
            label={t('import.choose')}
            isDisabled={isReading}
            onPress={chooseFile}
        />
    );

    return (
        <ScreenLayout title={t('import.title')} footer={footer}>
            {file && (
                <ListSection>
                    <ListRow
                        icon="file-table-outline"
                        title={file.name}
                        trailing={
                            isValid && (
                                <TextButton label={t('import.change')} onPress={chooseFile} />
                            )
                        }
                    />
                </ListSection>
            )}
            {error && (
                <InlineBanner
                    tone="critical"
                    icon="alert-outline"
                    message={getErrorMessage(error)}
                />
            )}
            {isReading && <SkeletonRows />}
            {report && <ImportReport report={report} />}
            {(!file || error) && <FormatGuide />}
        </ScreenLayout>
    );
}
