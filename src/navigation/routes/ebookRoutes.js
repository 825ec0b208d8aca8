import { AdminEbooksScreen } from '../../screens/admin/ebooks/AdminEbooksScreen';
import { CollectionEditorScreen } from '../../screens/admin/ebooks/CollectionEditorScreen';
import { CurationScreen } from '../../screens/admin/ebooks/CurationScreen';
import { EbookEditorScreen } from '../../screens/admin/ebooks/EbookEditorScreen';
import { EbookPreviewScreen } from '../../screens/admin/ebooks/EbookPreviewScreen';
import { EbookDetailScreen } from '../../screens/grow/ebooks/detail/EbookDetailScreen';
import { EbookCollectionScreen } from '../../screens/grow/ebooks/library/EbookCollectionScreen';
import { ReadingListScreen } from '../../screens/grow/ebooks/readingList/ReadingListScreen';
import { ReadingNoteEditorScreen } from '../../screens/grow/ebooks/readingList/ReadingNoteEditorScreen';
import { ReadingNotesScreen } from '../../screens/grow/ebooks/readingList/ReadingNotesScreen';

export const ebookRoutes = [
    { name: 'EbookDetail', getComponent: () => EbookDetailScreen },
    { name: 'EbookCollection', getComponent: () => EbookCollectionScreen },
    { name: 'ReadingList', getComponent: () => ReadingListScreen },
    { name: 'ReadingNotes', getComponent: () => ReadingNotesScreen },
    { name: 'ReadingNoteEditor', getComponent: () => ReadingNoteEditorScreen },
];

export const ebookAdminRoutes = [
    { name: 'AdminEbooks', getComponent: () => AdminEbooksScreen },
    { name: 'AdminEbookEditor', getComponent: () => EbookEditorScreen },
    { name: 'AdminEbookPreview', getComponent: () => EbookPreviewScreen },
    { name: 'AdminEbookCuration', getComponent: () => CurationScreen },
    { name: 'AdminEbookCollectionEditor', getComponent: () => CollectionEditorScreen },
];
