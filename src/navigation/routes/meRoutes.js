import { MoodCalendarScreen } from '../../screens/me/calendar/MoodCalendarScreen';
import { EntryEditorScreen } from '../../screens/me/editor/EntryEditorScreen';
import { JournalFeedScreen } from '../../screens/me/feed/JournalFeedScreen';
import { ProjectEditorScreen } from '../../screens/me/goals/ProjectEditorScreen';
import { PhotoViewerScreen } from '../../screens/me/viewer/PhotoViewerScreen';

// A native modal would cover the speech bubble, so these screens only animate like one.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' };
const OVERLAY_OPTIONS = { presentation: 'transparentModal', animation: 'fade' };

export const meRoutes = [
    { name: 'JournalFeed', getComponent: () => JournalFeedScreen, options: SLIDE_UP_OPTIONS },
    { name: 'EntryEditor', getComponent: () => EntryEditorScreen, options: SLIDE_UP_OPTIONS },
    { name: 'MoodCalendar', getComponent: () => MoodCalendarScreen },
    { name: 'PhotoViewer', getComponent: () => PhotoViewerScreen, options: OVERLAY_OPTIONS },
    { name: 'ProjectEditor', getComponent: () => ProjectEditorScreen },
];
