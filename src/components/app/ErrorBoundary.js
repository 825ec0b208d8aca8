import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';
import { logError } from '../../utils/logger';
import { StatePlaceholder } from '../ui';

function CrashNotice({ onRestart }) {
    const { t } = useTranslation();
    useHideSplashScreen();
    return (
        <StatePlaceholder
            expression="worried"
            title={t('crash.title')}
            description={t('crash.description')}
            actionLabel={t('actions.retry')}
            onAction={onRestart}
        />
    );
}

export class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error) {
        logError('Rendering failed', error);
    }

    render() {
        if (this.state.hasError) {
            return <CrashNotice onRestart={() => this.setState({ hasError: false })} />;
        }
        return this.props.children;
    }
}
