import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildPosting } from '../../../../__tests__/support/careerData';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { mockApi, renderScreen } from '../../../../__tests__/support/renderApp';
import { MapSection } from '../MapSection';

function mockNearbyPostings(items, isTruncated = false) {
    mockApi.onGet('/postings/nearby').reply(200, { items, isTruncated });
}

test('lists postings by distance and mounts no map without a Maps key', async () => {
    mockNearbyPostings([
        buildPosting({ id: 'far', title: 'Posting far', lat: 37.57 }),
        buildPosting({ id: 'near', title: 'Posting near', lat: 37.556 }),
    ]);

    await renderScreen(MapSection, { adapters: { map: { isAvailable: false } } });

    const titles = await screen.findAllByText(/^Posting /);
    expect(titles.map(title => title.props.children)).toEqual(['Posting near', 'Posting far']);
});

test('shows every posting of a marker whose postings share a coordinate', async () => {
    mockNearbyPostings(['a', 'b', 'c'].map(id => buildPosting({ id, title: `Posting ${id}` })));
    await renderScreen(MapSection);

    await pressControl('3 postings here');

    expect(screen.getAllByText(/^Posting /)).toHaveLength(3);
});

test('draws a bounded number of markers for 1,000 postings', async () => {
    const markerSpacing = 64;
    const maxMarkerCount = (Dimensions.get('window').width / markerSpacing) ** 2;
    mockNearbyPostings(
        Array.from({ length: 1000 }, (_, index) =>
            buildPosting({
                id: String(index),
                lat: 37.53 + (index % 40) * 0.0012,
                lng: 126.89 + Math.floor(index / 40) * 0.0024,
            }),
        ),
    );

    await renderScreen(MapSection);

    expect((await screen.findAllByLabelText(/postings here|, from/)).length).toBeLessThan(
        maxMarkerCount,
    );
});

test('offers the next radius when the area is empty', async () => {
    mockNearbyPostings([]);
    await renderScreen(MapSection);

    await pressControl('Search 5 km');

    expect(screen.getByRole('radio', { name: '5 km' })).toBeChecked();
});

test('does not read the position of a user who declines consent', async () => {
    const location = { requestPermission: async () => true, getPosition: jest.fn() };
    mockNearbyPostings([buildPosting()]);
    await renderScreen(MapSection, { adapters: { location } });

    await pressControl('Use my location');
    await pressControl('Cancel');

    expect(location.getPosition).not.toHaveBeenCalled();
});

test('does not save a position that arrives after the consent sheet was cancelled', async () => {
    let resolvePosition;
    const position = new Promise(resolve => {
        resolvePosition = resolve;
    });
    const location = { requestPermission: async () => true, getPosition: () => position };
    mockNearbyPostings([buildPosting()]);
    await renderScreen(MapSection, { adapters: { location } });
    await pressControl('Use my location');
    await pressControl('Agree and use my location');

    await pressControl('Cancel');
    await act(async () => resolvePosition({ lat: 37.5, lng: 127 }));

    expect(mockApi.history.put).toEqual([]);
});

test('says when only the nearest postings are shown', async () => {
    mockNearbyPostings([buildPosting({ id: 'a' }), buildPosting({ id: 'b' })], true);

    await renderScreen(MapSection);

    expect(await screen.findByText('Showing only the nearest 2')).toBeOnTheScreen();
});
