import { fireEvent, screen } from '@testing-library/react-native';
import { waitForRequestBodies } from '../../../__tests__/support/formActions';
import { pressControl } from '../../../__tests__/support/pressControl';
import { buildUser } from '../../../__tests__/support/referenceData';
import { mockApi, renderApp } from '../../../__tests__/support/renderApp';

const user = buildUser({ isOnboarded: false, occupation: null, region: '' });
const grantedLocation = {
    requestPermission: async () => true,
    getPosition: async () => ({ lat: 37.55512, lng: 126.92049 }),
};

async function completeRoleStep() {
    await pressControl('Hygienist', 'radio');
    await pressControl('Next');
}

async function completeRegionStep() {
    await pressControl(/^Region/);
    fireEvent.changeText(await screen.findByLabelText('District or city name'), 'mapo');
    await pressControl('Mapo-gu, Seoul', 'radio');
    await pressControl('Next');
}

/** Completes the consent step and returns the request body. */
async function submitAnswers() {
    await pressControl(/terms/, 'checkbox');
    await pressControl(/privacy policy/, 'checkbox');
    await pressControl('Get started');
    const [body] = await waitForRequestBodies('post');
    return body;
}

const enableLocation = () => fireEvent(screen.getByRole('switch'), 'valueChange', true);

beforeEach(() => {
    mockApi.onPost('/users/me/onboarding').reply(200, user);
});

test('submits the answers with the location rounded to 3 decimals', async () => {
    await renderApp({ user, adapters: { location: grantedLocation } });
    await completeRoleStep();
    enableLocation();
    await completeRegionStep();

    expect(await submitAnswers()).toEqual({
        role: 'seeker',
        occupation: 'hygienist',
        region: '11440',
        location: { lat: 37.555, lng: 126.92 },
        acceptsTerms: true,
        language: 'en',
    });
});

test('sends no location for a user who goes back and chooses recruiter', async () => {
    await renderApp({ user, adapters: { location: grantedLocation } });
    await completeRoleStep();
    enableLocation();
    await pressControl('Back');
    await pressControl(/hiring for a clinic/, 'radio');
    await pressControl('Next');
    await completeRegionStep();

    expect(await submitAnswers()).toMatchObject({ role: 'recruiter', location: null });
});

test('explains that a denied location falls back to the region', async () => {
    await renderApp({ user });
    await completeRoleStep();

    enableLocation();

    expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
});

test('requires both consents', async () => {
    await renderApp({ user });
    await completeRoleStep();
    await completeRegionStep();

    await pressControl(/terms/, 'checkbox');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeDisabled();
});

test('resumes at the same step after a restart', async () => {
    const { storage } = (await renderApp({ user })).adapters;
    await completeRoleStep();
    screen.unmount();

    await renderApp({ user, adapters: { storage } });

    expect(screen.getByText('Where do you work?')).toBeOnTheScreen();
});

test('deletes the account when the user stops signing up', async () => {
    mockApi.onDelete('/users/me').reply(200, { needsManualAppleRevocation: false });
    await renderApp({ user });

    await pressControl('Close');
    await pressControl('Stop signing up');

    await screen.findByRole('button', { name: 'Login with Kakao' });
    expect(mockApi.history.delete).toHaveLength(1);
});
