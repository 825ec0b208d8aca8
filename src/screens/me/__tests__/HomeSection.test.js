import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../__tests__/support/pressControl';
import { mockApi } from '../../../__tests__/support/renderApp';
import { CHARACTER, renderMeTab } from '../../../__tests__/support/renderJournal';
import { OUTFITS_BY_OCCUPATION } from '../../../assets/character/outfits';
import { ENUMS } from '../../../services/generated/schemas';

function respondToCare(action, changes) {
    mockApi.onPost(`/character/${action}`).reply(() => {
        mockApi.onGet('/character').reply(200, { ...CHARACTER, ...changes });
        return [200, { ...CHARACTER, ...changes }];
    });
}

test('Feed shows its cooldown', async () => {
    await renderMeTab();
    respondToCare('feed', { nextFeedAt: new Date(Date.now() + 3600000).toISOString() });

    await pressControl('Feed Hayani');

    expect(await screen.findByRole('button', { name: 'Feed in 60 min' })).toBeDisabled();
});

test('pressing the character pets it', async () => {
    await renderMeTab();
    respondToCare('pet', { remainingPetCount: 9 });

    await pressControl('Pet Hayani');

    expect(await screen.findByText('Pet · 9 left')).toBeOnTheScreen();
});

test('Feed needs a connection', async () => {
    await renderMeTab();
    mockApi.onPost('/character/feed').networkError();

    await pressControl('Feed Hayani');

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});

test('every occupation has an outfit', () => {
    expect(Object.keys(OUTFITS_BY_OCCUPATION)).toEqual(ENUMS.Occupation);
});
