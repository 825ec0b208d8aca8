// Shows the upload, parsing or failure of AI fill, and opens the editor when it is done.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, ScreenLayout, StatePlaceholder } from '../../../../components/ui';
import { cancelFill, dismissFillFailure, selectFill } from '../../../../store/resumeFill';
import { getErrorMessage } from '../../../../utils/errorMessages';
import { FillProgress } from './FillProgress';
import { useFillActions } from './useFillActions';
import { usePdfUpload } from './usePdfUpload';

function CancelButton({ onPress }) {
    const { t } = useTranslation();
    return (
        <ActionButton
            label={t('actions.cancel')}
            variant="tinted"
            tone="neutral"
            onPress={onPress}
        />
    );
}

function UploadView({ progress }) {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    return (
        <ScreenLayout
            title={t('fill.title')}
            hasCardBackground
            footer={<CancelButton onPress={navigation.goBack} />}
        >
            <FillProgress
                title={t('fill.uploading')}
                description={`${Math.round(progress * 100)}%`}
                progress={progress}
            />
        </ScreenLayout>
    );
}

function ParsingView({ fill }) {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const isSlow = fill.status === 'slow';

    function cancelParsing() {
        navigation.goBack();
        dispatch(cancelFill());
    }

    const footer = (
        <>
            <ActionButton
                label={t('fill.keepWriting')}
                variant={isSlow ? 'filled' : 'tinted'}
                onPress={() => navigation.popTo('ResumeEditor')}
            />
            <CancelButton onPress={cancelParsing} />
        </>
    );
    return (
        <ScreenLayout title={t('fill.title')} hasCardBackground footer={footer}>
            <FillProgress
                title={t(isSlow ? 'fill.slow' : `fill.parsing.${fill.source}`)}
                description={t(isSlow ? 'fill.slowDescription' : 'fill.parsingDescription')}
            />
        </ScreenLayout>
    );
}

function FailureView({ fill: { source, errorCode } }) {
    const { t, i18n } = useTranslation('resume');
    const navigation = useNavigation();
    const { choosePdf } = useFillActions();
    // Only a fault in the input has advice. After any other failure, the same input can be retried.
    const hasAdvice = i18n.exists(`resume:fill.help.${errorCode}`);
    const footer = (
        <>
            <ActionButton
                label={t(hasAdvice ? `fill.retry.${source}` : 'actions.retry')}
                onPress={source === 'pdf' ? choosePdf : () => navigation.replace('ResumeNotes')}
            />
            <ActionButton
                label={t('fill.manual')}
                variant="tinted"
                onPress={() => navigation.popTo('ResumeEditor')}
            />
        </>
    );
    return (
        <ScreenLayout title={t('fill.title')} hasCardBackground footer={footer}>
            <StatePlaceholder
                expression="worried"
                title={getErrorMessage({ code: errorCode })}
                description={hasAdvice && t(`fill.help.${errorCode}`)}
            />
        </ScreenLayout>
    );
}

/** With the route parameter `file` it starts an upload; without it, it shows the current fill. */
export function ResumeFillScreen({ navigation, route }) {
    const dispatch = useDispatch();
    const fill = useSelector(selectFill);
    const isFocused = useIsFocused();
    const uploadProgress = usePdfUpload(route.params?.file);
    const status = uploadProgress === null ? fill?.status : 'uploading';

    useEffect(() => {
        if (status === 'done' && isFocused) {
            navigation.popTo('ResumeEditor', { scrollRequest: { path: 'review' } });
        }
    }, [isFocused, navigation, status]);
    useEffect(() => () => dispatch(dismissFillFailure()), [dispatch]);

    if (status === 'uploading') {
        return <UploadView progress={uploadProgress} />;
    }
    if (status === 'failed') {
        return <FailureView fill={fill} />;
    }
    return fill ? <ParsingView fill={fill} /> : null;
}
