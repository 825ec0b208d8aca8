import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { BackHandler, View } from 'react-native';
import { pressControl } from '../../../__tests__/support/pressControl';
import { renderScreen } from '../../../__tests__/support/renderApp';
import { PolicySourceScreen } from '../policies/PolicySourceScreen';

const SOURCE_URL = 'https://ministry.example/release';
const LINKED_URL = 'https://law.example/notice';
const goBack = jest.fn();

function WebPageView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ goBack }));
    return <View testID="web-page" {...props} />;
}

const renderSource = () =>
    renderScreen(PolicySourceScreen, { params: { url: SOURCE_URL }, adapters: { WebPageView } });
const emitPageEvent = (name, value) => fireEvent(screen.getByTestId('web-page'), name, value);
const followLink = () => emitPageEvent('navigate', { url: LINKED_URL, canGoBack: true });

/** Calls the latest back listener, as Android does first, and returns whether it took the press. */
const pressHardwareBack = () => BackHandler.addEventListener.mock.lastCall[1]();

beforeEach(() => jest.spyOn(BackHandler, 'addEventListener'));
afterEach(() => jest.clearAllMocks());

test.each([
    [0.5, 1],
    [1, 0],
])('at progress %d shows %i progress bars', async (progress, expectedCount) => {
    await renderSource();

    emitPageEvent('progress', progress);

    expect(screen.queryAllByRole('progressbar')).toHaveLength(expectedCount);
});

test('names the host of the current page', async () => {
    await renderSource();

    followLink();

    expect(screen.getByRole('heading', { name: 'law.example' })).toBeOnTheScreen();
});

test('opens the current page in the browser', async () => {
    const { adapters } = await renderSource();
    followLink();

    await pressControl('Open in browser');

    expect(adapters.links.openUrl).toHaveBeenCalledWith(LINKED_URL);
});

test.each([
    ['offline', "You're offline."],
    ['failed', "Couldn't open this page"],
    ['unsupported', 'This opens in your browser'],
])('explains the failure %s', async (reason, expectedTitle) => {
    await renderSource();

    emitPageEvent('failure', { reason });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a retry loads the current page', async () => {
    await renderSource();
    followLink();
    emitPageEvent('failure', { reason: 'offline' });

    await pressControl('Try again');

    expect(screen.getByTestId('web-page')).toHaveProp('url', LINKED_URL);
});

test("Android's back button follows the page's history", async () => {
    await renderSource();
    followLink();

    expect(pressHardwareBack()).toBe(true);
    expect(goBack).toHaveBeenCalledTimes(1);
});

test("Android's back button is left to the navigator on the first page", async () => {
    await renderSource();
    followLink();

    emitPageEvent('navigate', { url: SOURCE_URL, canGoBack: false });

    expect(pressHardwareBack()).toBe(false);
});
