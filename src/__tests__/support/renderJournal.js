import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef, openTabSection } from '../../navigation/navigationRef';
import { createJournalServer } from './journalServer';
import { mockApi, renderApp } from './renderApp';

const FEED_LAYOUT = { width: 390, height: 700 };

export const CHARACTER = { hunger: 50, affection: 50, nextFeedAt: null, remainingPetCount: 10 };

/** Renders the app on a section of the Me tab, with contents on the server. */
export async function renderMeTab({ section = 'home', contents = [], ...options } = {}) {
    const server = createJournalServer(contents);
    mockApi.onPost('/journal/sync').reply(({ data }) => [200, server.handleSync(JSON.parse(data))]);
    mockApi.onGet('/character').reply(200, CHARACTER);
    const { adapters } = await renderApp(options);
    await act(async () => openTabSection('Me', section));
    return { adapters, server };
}

export async function openFeed() {
    await act(async () => navigationRef.navigate('JournalFeed'));
    fireEvent(await screen.findByTestId('feed-pager'), 'layout', {
        nativeEvent: { layout: FEED_LAYOUT },
    });
}

/** Sends the layout and scroll events of a native list that rests on the page at pageIndex. */
export function scrollFeed(pageIndex) {
    const list = screen.getByTestId('feed-list');
    const { data: pages, snapToInterval: pageHeight } = list.props;
    const contentSize = { ...FEED_LAYOUT, height: pages.length * pageHeight };
    fireEvent(list, 'layout', { nativeEvent: { layout: FEED_LAYOUT } });
    fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
    fireEvent.scroll(list, {
        nativeEvent: {
            contentOffset: { x: 0, y: pageIndex * pageHeight },
            contentSize,
            layoutMeasurement: FEED_LAYOUT,
        },
    });
}
