import { screen, userEvent } from '@testing-library/react-native';
import { buildPolicyNote } from '../../../__tests__/support/growData';
import { pressControl } from '../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { getKstDate, shiftDate } from '../../../utils/kstDate';
import { PolicyDetailScreen } from '../policies/PolicyDetailScreen';

function renderNote(overrides) {
    mockApi.onGet('/policy-notes/note-1').reply(200, buildPolicyNote(overrides));
    return renderScreen(PolicyDetailScreen, { params: { noteId: 'note-1' } });
}

test.each([
    ['In effect', { effectiveFrom: getKstDate() }],
    ['D-23', { effectiveFrom: shiftDate(getKstDate(), 23) }],
    ['Announced', { effectiveFrom: '2025-01-01', isAnnouncedOnly: true }],
])('shows the status %s', async (expectedStatus, overrides) => {
    await renderNote(overrides);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

test.each(['<script>alert(1)</script> <b>bold</b>', '3~5% 또는 7~9%', '[call](tel:119)'])(
    'keeps %s as text',
    async body => {
        await renderNote({ body });

        expect(await screen.findByText(body)).toBeOnTheScreen();
    },
);

test('renders a table as cells', async () => {
    await renderNote({ body: '| Year | Factor |\n| --- | ---: |\n| 2027 | 103.5 |' });

    expect(await screen.findByText('103.5')).toBeOnTheScreen();
    expect(screen.getAllByTestId('td')).toHaveLength(2);
});

test.each([
    ['Ministry release', 'https://example.com/release'],
    ['the notice', 'https://example.com/notice'],
])('opens the link %s in the app', async (text, expectedUrl) => {
    const { onNavigate } = await renderNote({
        body: 'See [the notice](https://example.com/notice).',
    });

    await userEvent.press(await screen.findByText(text));

    expect(onNavigate).toHaveBeenCalledWith('PolicySource', { url: expectedUrl });
});

test('opens a source without HTTPS in the browser', async () => {
    const { adapters } = await renderNote({ sourceUrl: 'http://example.com/release' });

    await userEvent.press(await screen.findByText('Ministry release'));

    expect(adapters.links.openUrl).toHaveBeenCalledWith('http://example.com/release');
});

test('shares the title, date and source', async () => {
    const { adapters } = await renderNote();

    await pressControl('Share');

    expect(adapters.share.shareText).toHaveBeenCalledWith(
        'Dental fees rise\nFrom 1 Jan 2025\nhttps://example.com/release',
    );
});
