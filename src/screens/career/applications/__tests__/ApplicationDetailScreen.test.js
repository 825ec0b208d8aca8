import { screen } from '@testing-library/react-native';
import { buildApplication, buildPosting } from '../../../../__tests__/support/careerData';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { ApplicationDetailScreen } from '../ApplicationDetailScreen';

function renderApplicationDetail(overrides) {
    mockApi.onGet('/applications/application-1').reply(200, buildApplication(overrides));
    return renderScreen(ApplicationDetailScreen, { params: { applicationId: 'application-1' } });
}

test('shows the previous value of changed terms only', async () => {
    await renderApplicationDetail({
        hasChangedTerms: true,
        posting: buildPosting({ payMin: 3000000 }),
    });

    expect(await screen.findByText(/^When you applied/)).toHaveTextContent(
        'When you applied: ₩3.2–3.6M a month',
    );
});

test('sends an updated résumé', async () => {
    mockApi.onPost('/applications/application-1/resume').reply(200, buildApplication());
    await renderApplicationDetail({ canUpdateResume: true });

    await pressControl('Send update');

    expect(await screen.findByText('The clinic now has your latest résumé.')).toBeOnTheScreen();
});
