import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { FeeImportScreen } from '../FeeImportScreen';

const PREVIEW_PATH = '/admin/fee-imports/preview';

async function chooseFile(size = 1000) {
    const { adapters } = await renderScreen(FeeImportScreen);
    adapters.documentPicker.pickDocument.mockResolvedValue({ uri: 'file:///a', name: 'fees.csv' });
    adapters.files.getFileSize.mockResolvedValue(size);
    await pressControl('Choose a file');
    return adapters;
}

test('names the row and column of a problem and offers no import', async () => {
    mockApi.onPost(PREVIEW_PATH).reply(200, {
        newCount: 0,
        changedCount: 0,
        unchangedCount: 2,
        invalidCount: 1,
        newRows: [],
        changedRows: [],
        problems: [{ rowNumber: 4, column: '금액', value: '43.950', code: 'ambiguous_amount' }],
    });

    await chooseFile();

    expect(await screen.findByText('Row 4, column 금액')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).not.toBeOnTheScreen();
});

test('explains how to convert an .xlsb file', async () => {
    mockApi.onPost(PREVIEW_PATH).reply(422, { code: 'unsupported_workbook' });

    await chooseFile();

    expect(await screen.findByText(/save it as \.xlsx/)).toBeOnTheScreen();
});

test('refuses a file over 10 MB before uploading it', async () => {
    await chooseFile(10 * 1024 * 1024 + 1);

    expect(await screen.findByText(/A file can have up to 10 MB/)).toBeOnTheScreen();
    expect(mockApi.history.post.map(request => request.url)).not.toContain(PREVIEW_PATH);
});

test('deletes the picked copy when the screen closes', async () => {
    const { documentPicker } = await chooseFile();
    await screen.findByText('fees.csv');

    await pressControl('Back');

    expect(documentPicker.deleteCopy).toHaveBeenCalledTimes(1);
});
