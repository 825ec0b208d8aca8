import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fillField, waitForRequestBodies } from '../../../__tests__/support/formActions';
import { pressControl } from '../../../__tests__/support/pressControl';
import { buildClinicPosting } from '../../../__tests__/support/recruiterData';
import { mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { ClinicPostingScreen } from '../postings/ClinicPostingScreen';
import { EditPostingScreen } from '../postings/EditPostingScreen';
import { NewPostingScreen } from '../postings/NewPostingScreen';
import { POSTING_DRAFT_KEY } from '../postings/postingFormValues';
import { RepostScreen } from '../postings/RepostScreen';

function NewPostingWithStoredDraft() {
    const [draft] = useStoredValue(POSTING_DRAFT_KEY);
    return (
        <>
            <NewPostingScreen />
            {draft && <Text testID="stored-draft">{draft.title}</Text>}
        </>
    );
}

async function publishNewPosting(payText = '3,200,000') {
    await renderScreen(NewPostingWithStoredDraft);
    await fillField('Title', 'Hygienist');
    await fillField('From (₩)', payText);
    await fillField('About the role', 'Recall visits.');
    await pressControl('Publish');
}

function renderPostingScreen(Screen, overrides) {
    mockApi.onGet('/clinic/postings/posting-1').reply(200, buildClinicPosting(overrides));
    mockApi.onPut('/clinic/postings/posting-1').reply(200, {});
    mockApi.onPost('/clinic/postings/posting-1/close').reply(200, {});
    return renderScreen(Screen, { params: { postingId: 'posting-1' } });
}

test('refuses pay that is not a number', async () => {
    await publishNewPosting('300만');

    expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
});

test('shows the minimum wage in the error of low pay', async () => {
    const fields = { payMin: { code: 'below_minimum_wage', context: { minimum: 2236300 } } };
    mockApi.onPost('/clinic/postings').reply(422, { code: 'validation_failed', fields });

    await publishNewPosting('2000000');

    expect(await screen.findByText(/legal minimum .* ₩2,236,300/)).toBeOnTheScreen();
});

test('retries a failed publication with the same idempotency key', async () => {
    mockApi.onPost('/clinic/postings').networkError();
    await publishNewPosting();
    await screen.findByText("You're offline.");

    await pressControl('Publish');

    const [firstBody, secondBody] = await waitForRequestBodies('post', 2);
    expect(secondBody.idempotencyKey).toMatch(firstBody.idempotencyKey);
});

test('uses a new idempotency key once the draft turns out to be published', async () => {
    mockApi.onPost('/clinic/postings').reply(409, { code: 'draft_already_published' });
    await publishNewPosting();
    await screen.findByText(/An earlier version of this draft was published/);

    await pressControl('Publish');

    const [firstBody, secondBody] = await waitForRequestBodies('post', 2);
    expect(secondBody.idempotencyKey).not.toBe(firstBody.idempotencyKey);
});

test('deletes the draft once the posting is published', async () => {
    mockApi.onPost('/clinic/postings').reply(201, buildClinicPosting());

    await publishNewPosting();

    await screen.findByText('Your posting is live.');
    await waitFor(() => expect(screen.queryByTestId('stored-draft')).toBeNull());
});

test('keeps the draft when publishing fails', async () => {
    mockApi.onPost('/clinic/postings').networkError();

    await publishNewPosting();

    await screen.findByText("You're offline.");
    expect(screen.getByTestId('stored-draft')).toHaveTextContent('Hygienist');
});

test('warns about discriminatory wording', async () => {
    await renderScreen(NewPostingScreen);

    await fillField('Title', 'Hygienist, women only');

    expect(screen.getByText('Check “women only”.')).toBeOnTheScreen();
});

test('saves fixed pay when the upper amount is empty', async () => {
    await renderPostingScreen(EditPostingScreen);

    await fillField('Up to (₩)', '');
    await pressControl('Save');

    expect(await waitForRequestBodies('put')).toMatchObject([{ payMin: 3200000, payMax: 3200000 }]);
});

test('closes a posting without rejecting applicants by default', async () => {
    await renderPostingScreen(ClinicPostingScreen);
    await pressControl('Close posting');
    await screen.findByText('3 applicants are waiting for a result');

    await pressControl('Yes, close it');

    expect(await waitForRequestBodies('post')).toEqual([{ rejectsWaitingApplicants: false }]);
});

test('sends the result to the waiting applicants of an expired posting', async () => {
    await renderPostingScreen(ClinicPostingScreen, { status: 'closed' });

    await pressControl('Tell them');
    await pressControl('Send the result');

    expect(await waitForRequestBodies('post')).toEqual([{ rejectsWaitingApplicants: true }]);
});

test('shows why an admin removed a posting', async () => {
    await renderPostingScreen(ClinicPostingScreen, { status: 'closed', removalReason: 'scam' });

    expect(
        await screen.findByText('Removed after a report: Scam or advertising'),
    ).toBeOnTheScreen();
});

test('application.new updates the applicant counts without a notification', async () => {
    const { emitEvent } = await renderPostingScreen(ClinicPostingScreen);
    await screen.findByRole('button', { name: 'See applicants' });
    const updatedPosting = buildClinicPosting({ applicantCounts: { submitted: 17 } });
    mockApi.onGet('/clinic/postings/posting-1').reply(200, updatedPosting);

    await emitEvent({ type: 'application.new', postingId: 'posting-1' });

    expect(await screen.findByText('17')).toBeOnTheScreen();
});

test('asks for a correction before a removed posting is reposted', async () => {
    await renderPostingScreen(RepostScreen, { status: 'closed', removalReason: 'false_terms' });

    expect(await screen.findByText(/Correct it before you publish/)).toBeOnTheScreen();
});
