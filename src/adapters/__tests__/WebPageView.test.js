import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { WebPageView } from '../WebPageView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderPage() {
    const callbacks = { onNavigate: jest.fn(), onFailure: jest.fn() };
    render(<WebPageView url="https://example.com" {...callbacks} />);
    return { nativeProps: WebView.mock.lastCall[0], ...callbacks };
}

test.each([
    ['https://example.com/next', true],
    ['about:blank', true],
    ['http://example.com', false],
    ['intent://store', false],
    ['hayani://posts/1', false],
    ['file:///resume.pdf', false],
])('answers a request for %s with %s', (url, expectedAnswer) => {
    expect(renderPage().nativeProps.onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
});

test('reports an HTTP page as unsupported', () => {
    const { nativeProps, onFailure } = renderPage();

    nativeProps.onShouldStartLoadWithRequest({ url: 'http://example.com' });

    expect(onFailure).toHaveBeenCalledWith({ reason: 'unsupported', url: 'http://example.com' });
});

test('keeps the page when only an embedded frame uses HTTP', () => {
    const { nativeProps, onFailure } = renderPage();

    nativeProps.onShouldStartLoadWithRequest({ url: 'http://example.com', isTopFrame: false });

    expect(onFailure).not.toHaveBeenCalled();
});

test('does not report the empty initial document as a navigation', () => {
    const { nativeProps, onNavigate } = renderPage();

    nativeProps.onNavigationStateChange({ url: 'about:blank', canGoBack: false });

    expect(onNavigate).not.toHaveBeenCalled();
});

test.each([
    [{ code: -1009 }, 'offline'],
    [{ code: -2, description: 'net::ERR_INTERNET_DISCONNECTED' }, 'offline'],
    [{ code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' }, 'failed'],
])('reports the error %j as %s', (nativeEvent, expectedReason) => {
    const { nativeProps, onFailure } = renderPage();

    nativeProps.onError({ nativeEvent });

    expect(onFailure).toHaveBeenCalledWith({ reason: expectedReason });
});

test.each(['onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'reports %s as a failure',
    callbackName => {
        const { nativeProps, onFailure } = renderPage();

        nativeProps[callbackName]();

        expect(onFailure).toHaveBeenCalledWith({ reason: 'failed' });
    },
);
