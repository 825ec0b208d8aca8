// Each JSON file holds what a release wrote to the phone, without its disposable query cache.
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { mockApi, renderApp } from '../support/renderApp';
import { createMemoryStorage } from '../support/testAdapters';
import firstRelease from './1.0.0.json';

describe.each([['1.0.0', firstRelease]])(
    'state stored by release %s',
    (_, { user, resume, storedValues }) => {
        beforeEach(async () => {
            const storage = createMemoryStorage();
            await storage.setMany(storedValues);
            mockApi.onGet('/resume').reply(200, resume);
            mockApi.onPost('/journal/sync').networkError();
            await renderApp({ user, adapters: { storage } });
        });

        test('shows the unsaved résumé draft', async () => {
            await userEvent.press(await screen.findByText('Résumé'));

            expect(await screen.findByText('Unsaved Name')).toBeOnTheScreen();
        });

        test('uploads the pending entry from the stored revision', async () => {
            await waitFor(() => expect(mockApi.history.post).not.toHaveLength(0));

            expect(JSON.parse(mockApi.history.post[0].data)).toMatchObject({
                sinceRevision: 1,
                mutations: [{ content: { text: 'A pending entry' } }],
            });
        });

        test('lists the synchronised and the pending entry', async () => {
            act(() => navigationRef.navigate('MoodCalendar', { month: '2027-01' }));

            expect(await screen.findAllByText(/^A (synchronised|pending) entry$/)).toHaveLength(2);
        });
    },
);
