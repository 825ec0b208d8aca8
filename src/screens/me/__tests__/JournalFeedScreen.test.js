import { renderHook, screen, waitFor } from '@testing-library/react-native';
import {
    buildDailyGoal,
    buildEntry,
    buildEntryHistory,
} from '../../../__tests__/support/journalData';
import { openFeed, renderMeTab, scrollFeed } from '../../../__tests__/support/renderJournal';
import { useFeedPosition } from '../feed/useFeedPosition';

test('a period without goals has no level', async () => {
    await renderMeTab({ contents: [buildEntry()] });

    await openFeed();

    expect(screen.getByLabelText('Week, no goals')).toHaveTextContent(/–/);
});

test('the levels follow the page in view', async () => {
    await renderMeTab({
        contents: [buildEntry(), buildDailyGoal({ date: '2020-03-04', status: 'done' })],
    });
    await openFeed();

    scrollFeed(1);

    expect(await screen.findByLabelText('Month · 100%, Lv.5')).toBeOnTheScreen();
});

test('only the pages near the viewport are mounted', async () => {
    await renderMeTab({ contents: buildEntryHistory(200) });
    await openFeed();

    scrollFeed(100);

    await screen.findByText(/^기록 100:/);
    await waitFor(() => expect(screen.getAllByLabelText('Edit entry').length).toBeLessThan(10));
});

test('the page in view stays when a sync adds a newer one', () => {
    const routeParams = { pageId: 'b' };
    const { result, rerender } = renderHook(pages => useFeedPosition(pages, routeParams), {
        initialProps: [{ id: 'a' }, { id: 'b' }],
    });

    rerender([{ id: 'new' }, { id: 'a' }, { id: 'b' }]);

    expect(result.current[0]).toBe(2);
});
