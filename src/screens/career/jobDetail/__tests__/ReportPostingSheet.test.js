import { screen } from '@testing-library/react-native';
import { fillField, waitForRequestBodies } from '../../../../__tests__/support/formActions';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { ReportPostingSheet } from '../ReportPostingSheet';

const OpenSheet = () => <ReportPostingSheet postingId="posting-1" isOpen onClose={jest.fn()} />;

test('disables sending until a reason is chosen', async () => {
    await renderScreen(OpenSheet);

    expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('sends the reason and the details', async () => {
    mockApi.onPut('/postings/posting-1/report').reply(204, '');
    await renderScreen(OpenSheet);

    await pressControl('Scam or advertising', 'radio');
    await fillField('Details', 'They asked for a fee.');
    await pressControl('Send report');

    expect(await waitForRequestBodies('put')).toEqual([
        { reason: 'scam', details: 'They asked for a fee.' },
    ]);
});
