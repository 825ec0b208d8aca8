// How each NotificationKind looks and which screen it opens.
import { TONES_BY_STATUS } from '../career/ApplicationStatusLabel';

// Each returns the arguments of navigation.navigate.
const buildApplicationRoute = applicationId => ['ApplicationDetail', { applicationId }];
const buildApplicantRoute = applicationId => ['ApplicantDetail', { applicationId }];
const buildPostRoute = postId => ['PostDetail', { postId }];
const buildPostingRoute = postingId => ['ClinicPosting', { postingId }];
const buildCareerTabRoute = () => [
    'Tabs',
    { screen: 'Career', params: { section: 'postings' } },
    { pop: true },
];

const defineKind = (icon, tone, buildRoute) => ({ icon, tone, buildRoute });

const KINDS = {
    application_status: defineKind('briefcase-variant-outline', 'brand', buildApplicationRoute),
    terms_changed: defineKind('file-edit-outline', 'caution', buildApplicationRoute),
    posting_closed: defineKind('archive-outline', 'neutral', buildApplicationRoute),
    new_applicant: defineKind('account-plus-outline', 'brand', buildApplicantRoute),
    applicant_reminder: defineKind('clock-outline', 'caution', buildApplicantRoute),
    applicant_reply: defineKind('reply-outline', 'highlight', buildApplicantRoute),
    clinic_verification: defineKind('domain', 'information', buildCareerTabRoute),
    posting_removed: defineKind('alert-circle-outline', 'critical', buildPostingRoute),
    new_comment: defineKind('comment-outline', 'brand', buildPostRoute),
    post_removed: defineKind('eye-off-outline', 'critical', buildPostRoute),
    post_restored: defineKind('shield-check-outline', 'brand', buildPostRoute),
    comment_removed: defineKind('comment-remove-outline', 'critical', buildPostRoute),
};

// An installed app can be older than the server and its kinds.
const UNKNOWN_KIND = defineKind('bell-outline', 'neutral', () => ['Inbox']);

/** @param {import('../../services/generated/types').NotificationResponse} notification */
export function describeNotification({ kind, targetId, parameters }) {
    const { icon, tone, buildRoute } = KINDS[kind] ?? UNKNOWN_KIND;
    const statusTone = kind === 'application_status' && TONES_BY_STATUS[parameters?.status];
    return { icon, tone: statusTone || tone, route: buildRoute(targetId) };
}
