import { screen, userEvent } from '@testing-library/react-native';
import { buildProcedure, buildRate } from '../../../__tests__/support/growData';
import { buildPage, mockApi, renderScreen } from '../../../__tests__/support/renderApp';
import { getKstDate } from '../../../utils/kstDate';
import { FeeDetailScreen } from '../fees/FeeDetailScreen';
import { FeesSection } from '../fees/FeesSection';

const currentYear = Number(getKstDate().slice(0, 4));

function mockRates(rates) {
    mockApi.onGet('/fees').reply(200, { procedures: [buildProcedure({ rates })] });
}

beforeEach(() => {
    mockRates([buildRate(2025, 43950)]);
    mockApi.onGet('/favorite-fees').reply(200, { procedureCodes: [] });
    mockApi.onGet('/policy-notes').reply(200, buildPage([]));
});

test('labels an expired amount with its year', async () => {
    await renderScreen(FeesSection);

    expect(await screen.findByText('2025 rates')).toBeOnTheScreen();
});

test('labels only the expired tier when another tier is current', async () => {
    mockRates([buildRate(currentYear, 45000), buildRate(2025, 36430, { tier: 'general' })]);

    await renderScreen(FeesSection);

    expect(await screen.findByRole('button', { name: /Scaling/ })).toHaveTextContent(
        /Dates differ by tierClinic₩45,000Hospital–General₩36,4302025 rates$/,
    );
});

test('says that the table is incomplete when nothing matches', async () => {
    await renderScreen(FeesSection);

    await userEvent.paste(screen.getByRole('searchbox'), '러버댐');

    expect(await screen.findByText(/doesn't list every insured procedure/)).toBeOnTheScreen();
});

test('reverts a favorite that the server did not store', async () => {
    await renderScreen(FeesSection);
    const favoriteButton = await screen.findByRole('button', { name: 'Add to favourites' });
    mockApi.onPut('/favorite-fees/U2233').networkError();
    mockApi.onGet('/favorite-fees').networkError();

    await userEvent.press(favoriteButton);

    await screen.findByText("You're offline.");
    expect(favoriteButton).toHaveAccessibleName('Add to favourites');
});

test('shows the differences between previous, current and upcoming amounts', async () => {
    mockRates([
        buildRate(currentYear + 1, 44500),
        buildRate(currentYear, 45000),
        buildRate(currentYear - 1, 43950),
    ]);

    await renderScreen(FeeDetailScreen, { params: { procedureCode: 'U2233' } });

    const amounts = (await screen.findAllByText(/₩/)).map(text => text.props.children);
    expect(amounts).toEqual(['₩44,500', '−₩500', '₩45,000', '+₩1,050', '₩43,950']);
});
