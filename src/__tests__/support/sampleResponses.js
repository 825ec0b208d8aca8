import { buildApplication, buildPosting } from './careerData';
import { buildComment, buildPost } from './communityData';
import { buildEbook, buildEntry } from './ebookData';
import { buildDailyQuiz, buildPolicyNote, buildProcedure, buildQuestion } from './growData';
import { buildApplicant, buildClinic, buildClinicPosting } from './recruiterData';
import { buildPage } from './renderApp';
import { CHARACTER } from './renderJournal';
import { buildCompleteResume } from './resumeData';

const ebook = buildEbook();
const collection = { id: 'collection-1', title: 'Basics', description: '', ebooks: [ebook] };
const statusCounts = {
    submitted: 1,
    viewed: 0,
    interview: 0,
    offered: 0,
    rejected: 0,
    withdrawn: 0,
};
const adminQuestion = buildQuestion(1, {
    answerIndex: 3,
    explanation: '',
    isPublished: true,
    answerCount: 0,
    lastQuizDate: null,
});
const emptyPage = buildPage([]);

/** A response body for each GET request that a screen sends when it opens. */
export const SAMPLE_RESPONSES_BY_PATH = {
    '/admin/clinics': buildPage([buildClinic()]),
    '/admin/clinics/clinic-1': buildClinic(),
    '/admin/ebook-curation': { featuredEbook: ebook, collections: [collection] },
    '/admin/ebook-statistics': { publishedCount: 1, openCount: 0, saveCount: 0 },
    '/admin/ebooks': buildPage([{ ebook, openCount: 0, saveCount: 0, reportCount: 0 }]),
    '/admin/fee-procedures/U2233': buildProcedure({ items: [] }),
    '/admin/policy-notes': buildPage([buildPolicyNote()]),
    '/admin/posting-reports': emptyPage,
    '/admin/questions': buildPage([adminQuestion]),
    '/admin/quiz-schedule': { days: [], publishedCount: 1, unusedCount: 1, stockDayCount: 0 },
    '/admin/reports': emptyPage,
    '/admin/review-queues': { clinics: 1, postingReports: 0, communityReports: 0, brokenLinks: 0 },
    '/applicants': buildPage([buildApplicant()]),
    '/applicants/application-1': buildApplicant(),
    '/applicants/counts': statusCounts,
    '/applications': buildPage([buildApplication()]),
    '/applications/application-1': buildApplication({ resumeSnapshot: buildCompleteResume() }),
    '/applications/counts': statusCounts,
    '/blocks': emptyPage,
    '/character': CHARACTER,
    '/clinic': { clinic: buildClinic({ status: 'approved' }) },
    '/clinic/postings': buildPage([buildClinicPosting()]),
    '/clinic/postings/posting-1': buildClinicPosting(),
    '/clinic/shared-postings/posting-1': buildPosting({ isOwn: true }),
    '/ebook-collections/collection-1': collection,
    '/ebook-library': {
        featuredEbook: ebook,
        recommendations: [],
        collections: [collection],
        topics: [ebook.topic],
    },
    '/ebooks': buildPage([ebook]),
    '/ebooks/ebook-1': { ebook, relatedEbooks: [] },
    '/favorite-fees': { procedureCodes: [] },
    '/fees': { procedures: [buildProcedure()] },
    '/hidden-clinics': emptyPage,
    '/notification-toggles': { push: true, applicationUpdates: true, comments: true, email: false },
    '/notifications': emptyPage,
    '/notifications/unread-count': { unreadCount: 0 },
    '/policy-notes': buildPage([buildPolicyNote()]),
    '/policy-notes/note-1': buildPolicyNote(),
    '/postings': buildPage([buildPosting()]),
    '/postings/nearby': { items: [buildPosting()], isTruncated: false },
    '/postings/posting-1': buildPosting(),
    '/posts': buildPage([buildPost()]),
    '/posts/post-1': buildPost(),
    '/posts/post-1/comments': buildPage([buildComment()]),
    '/quizzes/missed-questions': emptyPage,
    '/quizzes/today': buildDailyQuiz(),
    '/reading-list': { items: [buildEntry()] },
    '/reading-list/ebook-1/notes': { items: [] },
    '/resume': buildCompleteResume(),
    '/resume/experience-length': { monthCount: 58 },
    '/saved-postings': buildPage([buildPosting()]),
    '/saved-postings/ids': { postingIds: ['posting-1'] },
    '/users/me/devices': [],
    '/users/me/identities': [],
};
