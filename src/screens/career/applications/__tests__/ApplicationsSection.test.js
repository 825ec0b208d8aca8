import { screen } from '@testing-library/react-native';
import { buildApplication } from '../../../../__tests__/support/careerData';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { buildPage, mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { ApplicationsSection } from '../ApplicationsSection';

function mockApplications(...overridesList) {
    mockApi
        .onGet('/applications')
        .reply(200, buildPage(overridesList.map(overrides => buildApplication(overrides))));
}

test('shows one heading per status', async () => {
    mockApplications({ id: 'a', status: 'interview' }, { id: 'b' }, { id: 'c' });

    await renderScreen(ApplicationsSection);

    const headings = await screen.findAllByRole('heading');
    expect(headings.map(heading => heading.props.children)).toEqual(['Interview', 'Submitted']);
});

test('refetches on an application.status event', async () => {
    mockApplications({ status: 'submitted' });
    const { emitEvent } = await renderScreen(ApplicationsSection);
    await screen.findByRole('heading', { name: 'Submitted' });
    mockApplications({ status: 'interview' });

    emitEvent({ type: 'application.status', applicationId: 'application-1', status: 'interview' });

    expect(await screen.findByRole('heading', { name: 'Interview' })).toBeOnTheScreen();
});

test('sends the updatedAt of the invitation that the seeker accepts', async () => {
    const updatedAt = '2027-01-09T01:02:03.456789Z';
    mockApplications({ status: 'interview', canReply: true, updatedAt });
    mockApi.onPost('/applications/application-1/reply').reply(200, buildApplication());
    await renderScreen(ApplicationsSection);

    await pressControl('Accept interview');

    await screen.findByText('The clinic has your reply.');
    expect(JSON.parse(mockApi.history.post[0].data)).toEqual({ reply: 'accepted', updatedAt });
});
