import { Linking } from 'react-native';
import { links } from '../links';

test('dials a number without its separators', () => {
    links.dialNumber('+82 (2) 0123-4567');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+82201234567');
});

test.each([
    ['hayani://posts/1', [['hayani://posts/1']]],
    [null, []],
])('reports the launch URL %s as the calls %j', async (launchUrl, expectedCalls) => {
    Linking.getInitialURL.mockResolvedValue(launchUrl);
    const listener = jest.fn();

    links.subscribeToUrls(listener);
    await Linking.getInitialURL();

    expect(listener.mock.calls).toEqual(expectedCalls);
});

test('reports a URL that opens the running app', () => {
    Linking.getInitialURL.mockResolvedValue(null);
    const listener = jest.fn();
    links.subscribeToUrls(listener);
    const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

    emitUrlEvent({ url: 'hayani://posts/2' });

    expect(listener).toHaveBeenCalledWith('hayani://posts/2');
});
