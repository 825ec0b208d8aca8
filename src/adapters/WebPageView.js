import { WebView } from 'react-native-webview';
import { isHttpsUrl } from '../utils/urls';

// The library opens any URL outside this list in another app, even without a tap.
const ALL_ORIGINS = ['*'];
// NSURLErrorNetworkConnectionLost, NSURLErrorNotConnectedToInternet and NSURLErrorDataNotAllowed.
const IOS_OFFLINE_CODES = [-1005, -1009, -1020];
// Android has one code for this and for an unknown host.
const ANDROID_OFFLINE_DESCRIPTION = 'net::ERR_INTERNET_DISCONNECTED';

/**
 * Shows an HTTPS page, without the cookies of an earlier one. ref.goBack() follows its history.
 *
 * onProgress receives 0 to 1, and onNavigate receives {url, canGoBack}. onFailure receives
 * {reason, url?}: reason is 'offline', 'failed', or 'unsupported' for a url that needs the browser.
 */
export function WebPageView({ url, onProgress, onNavigate, onFailure, ref }) {
    const reportFailure = () => onFailure({ reason: 'failed' });

    function shouldStartLoad(request) {
        // Android omits isTopFrame, and asks about an HTTP URL only for the top frame.
        if (request.url.startsWith('http:') && request.isTopFrame !== false) {
            onFailure({ reason: 'unsupported', url: request.url });
        }
        return isHttpsUrl(request.url) || request.url.startsWith('about:');
    }

    function handleNavigation(state) {
        if (isHttpsUrl(state.url)) {
            onNavigate({ url: state.url, canGoBack: state.canGoBack });
        }
    }

    function handleError({ nativeEvent: { code, description } }) {
        const isOffline =
            IOS_OFFLINE_CODES.includes(code) || description === ANDROID_OFFLINE_DESCRIPTION;
        onFailure({ reason: isOffline ? 'offline' : 'failed' });
    }

    // Android passes a download to the system's download manager instead.
    function handleIosDownload({ nativeEvent }) {
        onFailure({ reason: 'unsupported', url: nativeEvent.downloadUrl });
    }

    return (
        <WebView
            ref={ref}
            source={{ uri: url }}
            originWhitelist={ALL_ORIGINS}
            incognito
            allowsBackForwardNavigationGestures
            decelerationRate="normal"
            mediaCapturePermissionGrantType="deny"
            // Android would otherwise load a target="_blank" link in an invisible view.
            setSupportMultipleWindows={false}
            onShouldStartLoadWithRequest={shouldStartLoad}
            onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
            onNavigationStateChange={handleNavigation}
            onFileDownload={handleIosDownload}
            onError={handleError}
            onHttpError={reportFailure}
            onRenderProcessGone={reportFailure}
            onContentProcessDidTerminate={reportFailure}
        />
    );
}
