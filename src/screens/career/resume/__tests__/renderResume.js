import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPosting } from '../../../../__tests__/support/careerData';
import { mockApi, renderApp } from '../../../../__tests__/support/renderApp';
import { buildEmptyResume } from '../../../../__tests__/support/resumeData';
import { navigationRef, openTabSection } from '../../../../navigation/navigationRef';

/** Renders the app on the Résumé section, against a mock server that stores what is saved. */
export async function renderResume(initialResume = buildEmptyResume(), adapters = {}) {
    let resume = initialResume;
    mockApi.onGet('/postings/posting-1').reply(200, buildPosting());
    mockApi.onGet('/resume').reply(() => [200, resume]);
    mockApi.onPut('/resume').reply(({ data }) => {
        resume = { ...resume, ...JSON.parse(data) };
        return [200, resume];
    });
    const result = await renderApp({ adapters });
    act(() => openTabSection('Career', 'resume'));
    await screen.findByText('Profile');
    return result;
}

export const openScreen = (name, params) => act(() => navigationRef.navigate(name, params));

export const findButton = name => screen.findByRole('button', { name });

export function findApplyButton() {
    openScreen('JobDetail', { postingId: 'posting-1' });
    return findButton('Apply');
}

/** Resolves once the stored values that the app wrote to storage contain text. */
export function waitUntilStored(storage, text) {
    return waitFor(async () =>
        expect(await storage.getItem('account/user-1/persist:storedValues')).toContain(text),
    );
}
