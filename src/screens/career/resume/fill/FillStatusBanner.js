import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { InlineBanner } from '../../../../components/ui';
import { selectFill } from '../../../../store/resumeFill';
import { getErrorMessage } from '../../../../utils/errorMessages';

/** Reports an AI fill that runs, or has failed, while the user is on another screen. */
export function FillStatusBanner() {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const fill = useSelector(selectFill);
    if (!fill || fill.status === 'done') {
        return null;
    }
    const action = {
        actionLabel: t('view'),
        onAction: () => navigation.navigate('ResumeFill'),
    };
    if (fill.status === 'failed') {
        const message = getErrorMessage({ code: fill.errorCode });
        return (
            <InlineBanner
                tone="critical"
                icon="alert-circle-outline"
                message={message}
                {...action}
            />
        );
    }
    const message = t(fill.status === 'slow' ? 'fill.slow' : `fill.parsing.${fill.source}`);
    return <InlineBanner tone="brand" icon="creation" message={message} {...action} />;
}
