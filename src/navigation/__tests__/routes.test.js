import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPosting } from '../../__tests__/support/careerData';
import { buildEbook } from '../../__tests__/support/ebookData';
import { buildDailyGoal, buildEntry, buildProject } from '../../__tests__/support/journalData';
import { buildUser } from '../../__tests__/support/referenceData';
import { createJournalServer } from '../../__tests__/support/journalServer';
import { mockApi, renderApp, renderScreen } from '../../__tests__/support/renderApp';
import { SAMPLE_RESPONSES_BY_PATH } from '../../__tests__/support/sampleResponses';
import { JournalRuntime } from '../../components/me/JournalRuntime';
import { i18n } from '../../i18n';
import { ENUMS } from '../../services/generated/schemas';
import { ROUTES_BY_ROLE } from '../MainNavigator';
import { openTabSection } from '../navigationRef';

const REQUIRED_PARAMS_BY_ROUTE = {
    AdminClinicReview: { clinicId: 'clinic-1' },
    AdminEbookPreview: { ebook: buildEbook() },
    AdminFeeProcedure: { procedureCode: 'U2233' },
    ApplicantDetail: { applicationId: 'application-1' },
    ApplicationDetail: { applicationId: 'application-1' },
    ClinicPosting: { postingId: 'posting-1' },
    EbookCollection: { collectionId: 'collection-1' },
    EbookDetail: { ebookId: 'ebook-1' },
    EditPost: { postId: 'post-1' },
    EditPosting: { postingId: 'posting-1' },
    FeeDetail: { procedureCode: 'U2233' },
    FeeProcedureEditor: { procedureCode: 'U2233' },
    JobDetail: { postingId: 'posting-1' },
    PhotoViewer: { photoKeys: ['photo-1', 'photo-2'], index: 0 },
    PolicyDetail: { noteId: 'note-1' },
    PolicySource: { url: 'https://example.com/release' },
    PostDetail: { postId: 'post-1' },
    PostingApplicants: { postingId: 'posting-1' },
    PostingPreview: { posting: buildPosting() },
    QuizDayEditor: { date: '2027-01-10' },
    ReadingNoteEditor: { ebookId: 'ebook-1' },
    ReadingNotes: { ebookId: 'ebook-1' },
    Repost: { postingId: 'posting-1' },
    ResumeEducation: { rowId: 'school' },
    ResumeExperience: { rowId: 'job' },
    ResumeFill: {
        file: { uri: 'file:///resume.hwp', name: 'resume.hwp', type: 'application/x-hwp' },
    },
    SentResume: { applicationId: 'application-1' },
};

// A route that several roles share is rendered once, for the first of them.
const ROUTE_CASES = Object.entries(ROUTES_BY_ROLE)
    .flatMap(([role, routes]) => routes.map(route => ({ role, ...route })))
    .filter(
        (route, index, routes) =>
            routes.findIndex(each => each.getComponent === route.getComponent) === index,
    );

const SECTION_CASES = [
    ['seeker', 'Career', ['jobs', 'map', 'applications', 'resume']],
    ['recruiter', 'Career', ['postings', 'applicants']],
    ['seeker', 'Grow', ['quiz', 'fees', 'ebooks']],
    ['seeker', 'Me', ['home', 'goals']],
    ['seeker', 'Together', ['all', ...ENUMS.PostCategory]],
].flatMap(([role, tabName, sections]) => sections.map(section => ({ role, tabName, section })));

const FAILURE_TITLE_KEYS = ['crash.title', 'states.loadFailed'];

/** Lists the strings outside Text, which a phone rejects but Jest and the browser accept. */
function listRawStrings({ type, children }) {
    if (type === 'Text') {
        return [];
    }
    return children.flatMap(child => (typeof child === 'string' ? child : listRawStrings(child)));
}

async function expectLoadedScreen() {
    await waitFor(() =>
        expect(screen.queryAllByLabelText(i18n.t('states.loading')).length).toBe(0),
    );
    expect(FAILURE_TITLE_KEYS.filter(key => screen.queryByText(i18n.t(key)))).toEqual([]);
    expect(screen.getAllByText(/\w/).length).toBeGreaterThan(0);
    expect(listRawStrings(screen.root)).toEqual([]);
}

beforeEach(() => {
    Object.entries(SAMPLE_RESPONSES_BY_PATH).forEach(([path, body]) =>
        mockApi.onGet(path).reply(200, body),
    );
    const { handleSync } = createJournalServer([buildEntry(), buildDailyGoal(), buildProject()]);
    mockApi.onPost('/journal/sync').reply(({ data }) => [200, handleSync(JSON.parse(data))]);
});

test.each(ROUTE_CASES)('renders the route $name', async ({ role, name, getComponent }) => {
    const Screen = getComponent();
    const ScreenWithJournal = props => (
        <>
            <Screen {...props} />
            <JournalRuntime />
        </>
    );

    await renderScreen(ScreenWithJournal, {
        user: buildUser({ role }),
        params: REQUIRED_PARAMS_BY_ROUTE[name],
    });

    await expectLoadedScreen();
});

test.each(SECTION_CASES)('renders $tabName > $section', async ({ role, tabName, section }) => {
    await renderApp({ user: buildUser({ role }) });

    await act(async () => openTabSection(tabName, section));

    await expectLoadedScreen();
});
