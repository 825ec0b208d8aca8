// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../api.service";
export const addTagTypes = [
    "postings",
    "resume",
    "user",
    "hiddenClinics",
    "applications",
    "savedPostings",
    "applicants",
    "clinic",
    "account",
    "auth",
    "character",
    "admin",
    "moderation",
    "posts",
    "comments",
    "blocks",
    "ebooks",
    "readingList",
    "fees",
    "favoriteFees",
    "journal",
    "media",
    "notifications",
    "notificationToggles",
    "policies",
    "quizzes",
    "regions",
    "parseJobs",
    "skills",
];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
        listPostings: build.query({
            query: (queryArg) => ({
                url: `/postings`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    search: queryArg.search,
                    region: queryArg.region,
                    jobType: queryArg.jobType,
                    payType: queryArg.payType,
                    occupation: queryArg.occupation,
                    benefits: queryArg.benefits,
                },
            }),
            providesTags: ["postings", "resume", "user", "hiddenClinics"],
        }),
        findNearbyPostings: build.query({
            query: (queryArg) => ({
                url: `/postings/nearby`,
                params: {
                    lat: queryArg.lat,
                    lng: queryArg.lng,
                    radiusKm: queryArg.radiusKm,
                },
            }),
            providesTags: ["postings", "resume", "user", "hiddenClinics"],
        }),
        getPosting: build.query({
            query: (queryArg) => ({
                url: `/postings/${encodeURIComponent(String(queryArg.postingId))}`,
            }),
            providesTags: [
                "postings",
                "resume",
                "user",
                "hiddenClinics",
                "applications",
            ],
        }),
        listSavedPostings: build.query({
            query: (queryArg) => ({
                url: `/saved-postings`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: [
                "postings",
                "resume",
                "user",
                "hiddenClinics",
                "savedPostings",
            ],
        }),
        getSavedPostingIds: build.query({
            query: () => ({ url: `/saved-postings/ids` }),
            providesTags: ["savedPostings"],
        }),
        savePosting: build.mutation({
            query: (queryArg) => ({
                url: `/saved-postings/${encodeURIComponent(String(queryArg.postingId))}`,
                method: "PUT",
            }),
            invalidatesTags: ["savedPostings"],
        }),
        unsavePosting: build.mutation({
            query: (queryArg) => ({
                url: `/saved-postings/${encodeURIComponent(String(queryArg.postingId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["savedPostings"],
        }),
        listHiddenClinics: build.query({
            query: (queryArg) => ({
                url: `/hidden-clinics`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["hiddenClinics"],
        }),
        hideClinic: build.mutation({
            query: (queryArg) => ({
                url: `/hidden-clinics/${encodeURIComponent(String(queryArg.clinicId))}`,
                method: "PUT",
            }),
            invalidatesTags: ["hiddenClinics"],
        }),
        unhideClinic: build.mutation({
            query: (queryArg) => ({
                url: `/hidden-clinics/${encodeURIComponent(String(queryArg.clinicId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["hiddenClinics"],
        }),
        listApplicants: build.query({
            query: (queryArg) => ({
                url: `/applicants`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    postingId: queryArg.postingId,
                    status: queryArg.status,
                },
            }),
            providesTags: ["applicants"],
        }),
        countApplicants: build.query({
            query: (queryArg) => ({
                url: `/applicants/counts`,
                params: {
                    postingId: queryArg.postingId,
                },
            }),
            providesTags: ["applicants"],
        }),
        getApplicant: build.query({
            query: (queryArg) => ({
                url: `/applicants/${encodeURIComponent(String(queryArg.applicationId))}`,
            }),
            providesTags: ["applicants", "clinic"],
        }),
        changeApplicantStatus: build.mutation({
            query: (queryArg) => ({
                url: `/applicants/${encodeURIComponent(String(queryArg.applicationId))}/status`,
                method: "PUT",
                body: queryArg.statusRequest,
            }),
            invalidatesTags: ["applicants", "applications"],
        }),
        createApplication: build.mutation({
            query: (queryArg) => ({
                url: `/applications`,
                method: "POST",
                body: queryArg.applicationRequest,
            }),
            invalidatesTags: ["applications"],
        }),
        listApplications: build.query({
            query: (queryArg) => ({
                url: `/applications`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["applications"],
        }),
        countApplications: build.query({
            query: () => ({ url: `/applications/counts` }),
            providesTags: ["applications"],
        }),
        getAppliedPostingIds: build.query({
            query: () => ({ url: `/applications/posting-ids` }),
            providesTags: ["applications"],
        }),
        getApplication: build.query({
            query: (queryArg) => ({
                url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}`,
            }),
            providesTags: ["applications", "resume"],
        }),
        withdrawApplication: build.mutation({
            query: (queryArg) => ({
                url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/withdraw`,
                method: "POST",
            }),
            invalidatesTags: ["applications"],
        }),
        sendUpdatedResume: build.mutation({
            query: (queryArg) => ({
                url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/resume`,
                method: "POST",
            }),
            invalidatesTags: ["applications"],
        }),
        replyToApplication: build.mutation({
            query: (queryArg) => ({
                url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/reply`,
                method: "POST",
                body: queryArg.replyRequest,
            }),
            invalidatesTags: ["applications"],
        }),
        listIdentities: build.query({
            query: () => ({ url: `/users/me/identities` }),
            providesTags: ["account"],
        }),
        linkIdentity: build.mutation({
            query: (queryArg) => ({
                url: `/users/me/identities/${encodeURIComponent(String(queryArg.provider))}`,
                method: "PUT",
                body: queryArg.providerCredential,
            }),
            invalidatesTags: ["account", "user"],
        }),
        unlinkIdentity: build.mutation({
            query: (queryArg) => ({
                url: `/users/me/identities/${encodeURIComponent(String(queryArg.provider))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["account"],
        }),
        listSignedInDevices: build.query({
            query: () => ({ url: `/users/me/devices` }),
            providesTags: ["account"],
        }),
        signOutOtherDevices: build.mutation({
            query: () => ({ url: `/users/me/devices`, method: "DELETE" }),
            invalidatesTags: ["account"],
        }),
        signOutDevice: build.mutation({
            query: (queryArg) => ({
                url: `/users/me/devices/${encodeURIComponent(String(queryArg.deviceId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["account"],
        }),
        createNonce: build.mutation({
            query: () => ({ url: `/auth/nonce`, method: "POST" }),
            invalidatesTags: ["auth"],
        }),
        refreshSession: build.mutation({
            query: (queryArg) => ({
                url: `/auth/refresh`,
                method: "POST",
                body: queryArg.refreshRequest,
            }),
            invalidatesTags: ["auth"],
        }),
        signOut: build.mutation({
            query: () => ({ url: `/auth/sign-out`, method: "POST" }),
            invalidatesTags: ["auth"],
        }),
        signIn: build.mutation({
            query: (queryArg) => ({
                url: `/auth/${encodeURIComponent(String(queryArg.provider))}`,
                method: "POST",
                body: queryArg.signInRequest,
            }),
            invalidatesTags: ["auth"],
        }),
        getCharacter: build.query({
            query: () => ({ url: `/character` }),
            providesTags: ["character"],
        }),
        feedCharacter: build.mutation({
            query: () => ({ url: `/character/feed`, method: "POST" }),
            invalidatesTags: ["character"],
        }),
        petCharacter: build.mutation({
            query: () => ({ url: `/character/pet`, method: "POST" }),
            invalidatesTags: ["character"],
        }),
        listClinics: build.query({
            query: (queryArg) => ({
                url: `/admin/clinics`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    status: queryArg.status,
                    search: queryArg.search,
                },
            }),
            providesTags: ["admin"],
        }),
        getClinicReview: build.query({
            query: (queryArg) => ({
                url: `/admin/clinics/${encodeURIComponent(String(queryArg.clinicId))}`,
            }),
            providesTags: ["admin"],
        }),
        reviewClinic: build.mutation({
            query: (queryArg) => ({
                url: `/admin/clinics/${encodeURIComponent(String(queryArg.clinicId))}/status`,
                method: "PUT",
                body: queryArg.clinicReviewRequest,
            }),
            invalidatesTags: ["admin", "postings"],
        }),
        getOwnClinic: build.query({
            query: () => ({ url: `/clinic` }),
            providesTags: ["clinic"],
        }),
        submitClinic: build.mutation({
            query: (queryArg) => ({
                url: `/clinic`,
                method: "PUT",
                body: queryArg.clinicRequest,
            }),
            invalidatesTags: ["clinic"],
        }),
        updateClinicContact: build.mutation({
            query: (queryArg) => ({
                url: `/clinic/contact`,
                method: "PUT",
                body: queryArg.clinicContactRequest,
            }),
            invalidatesTags: ["clinic"],
        }),
        listReportedContent: build.query({
            query: (queryArg) => ({
                url: `/admin/reports`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["admin", "moderation"],
        }),
        decideContentReports: build.mutation({
            query: (queryArg) => ({
                url: `/admin/reports/decisions`,
                method: "POST",
                body: queryArg.contentDecisionRequest,
            }),
            invalidatesTags: ["admin", "moderation", "posts", "comments"],
        }),
        hideComment: build.mutation({
            query: (queryArg) => ({
                url: `/admin/comments/${encodeURIComponent(String(queryArg.commentId))}/hide`,
                method: "POST",
            }),
            invalidatesTags: ["admin", "moderation", "comments"],
        }),
        listSuspendedUsers: build.query({
            query: (queryArg) => ({
                url: `/admin/suspensions`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["admin", "moderation"],
        }),
        suspendUser: build.mutation({
            query: (queryArg) => ({
                url: `/admin/suspensions/${encodeURIComponent(String(queryArg.userId))}`,
                method: "PUT",
            }),
            invalidatesTags: ["admin", "moderation"],
        }),
        liftSuspension: build.mutation({
            query: (queryArg) => ({
                url: `/admin/suspensions/${encodeURIComponent(String(queryArg.userId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["admin", "moderation"],
        }),
        listModerationRecords: build.query({
            query: (queryArg) => ({
                url: `/admin/moderation-records`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["admin", "moderation"],
        }),
        listPosts: build.query({
            query: (queryArg) => ({
                url: `/posts`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    category: queryArg.category,
                    feed: queryArg.feed,
                    search: queryArg.search,
                },
            }),
            providesTags: ["posts", "blocks", "user"],
        }),
        createPost: build.mutation({
            query: (queryArg) => ({
                url: `/posts`,
                method: "POST",
                body: queryArg.newPostRequest,
            }),
            invalidatesTags: ["posts"],
        }),
        getPost: build.query({
            query: (queryArg) => ({
                url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
            }),
            providesTags: ["posts", "comments", "blocks"],
        }),
        updatePost: build.mutation({
            query: (queryArg) => ({
                url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
                method: "PUT",
                body: queryArg.postContent,
            }),
            invalidatesTags: ["posts"],
        }),
        deletePost: build.mutation({
            query: (queryArg) => ({
                url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["posts"],
        }),
        likePost: build.mutation({
            query: (queryArg) => ({
                url: `/posts/${encodeURIComponent(String(queryArg.postId))}/like`,
                method: "PUT",
            }),
            invalidatesTags: [],
        }),
        unlikePost: build.mutation({
            query: (queryArg) => ({
                url: `/posts/${encodeURIComponent(String(queryArg.postId))}/like`,
                method: "DELETE",
            }),
            invalidatesTags: [],
        }),
        listComments: build.query({
            query: (queryArg) => ({
                url: `/posts/${encodeURIComponent(String(queryArg.postId))}/comments`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["comments", "blocks"],
        }),
        createComment: build.mutation({
            query: (queryArg) => ({
                url: `/posts/${encodeURIComponent(String(queryArg.postId))}/comments`,
                method: "POST",
                body: queryArg.commentRequest,
            }),
            invalidatesTags: ["comments"],
        }),
        deleteComment: build.mutation({
            query: (queryArg) => ({
                url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["comments"],
        }),
        reportContent: build.mutation({
            query: (queryArg) => ({
                url: `/reports`,
                method: "POST",
                body: queryArg.contentReportRequest,
            }),
            invalidatesTags: ["moderation"],
        }),
        listBlockedUsers: build.query({
            query: (queryArg) => ({
                url: `/blocks`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["blocks"],
        }),
        blockAuthor: build.mutation({
            query: (queryArg) => ({
                url: `/blocks`,
                method: "POST",
                body: queryArg.contentReference,
            }),
            invalidatesTags: ["blocks"],
        }),
        unblockUser: build.mutation({
            query: (queryArg) => ({
                url: `/blocks/${encodeURIComponent(String(queryArg.blockId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["blocks"],
        }),
        listAdminEbooks: build.query({
            query: (queryArg) => ({
                url: `/admin/ebooks`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    search: queryArg.search,
                    status: queryArg.status,
                    isReported: queryArg.isReported,
                },
            }),
            providesTags: ["admin", "ebooks"],
        }),
        createEbook: build.mutation({
            query: (queryArg) => ({
                url: `/admin/ebooks`,
                method: "POST",
                body: queryArg.ebookRequest,
            }),
            invalidatesTags: ["admin", "ebooks"],
        }),
        getEbookStatistics: build.query({
            query: () => ({ url: `/admin/ebook-statistics` }),
            providesTags: ["admin", "ebooks"],
        }),
        getAdminEbook: build.query({
            query: (queryArg) => ({
                url: `/admin/ebooks/${encodeURIComponent(String(queryArg.ebookId))}`,
            }),
            providesTags: ["admin", "ebooks"],
        }),
        updateEbook: build.mutation({
            query: (queryArg) => ({
                url: `/admin/ebooks/${encodeURIComponent(String(queryArg.ebookId))}`,
                method: "PUT",
                body: queryArg.ebookRequest,
            }),
            invalidatesTags: ["admin", "ebooks"],
        }),
        deleteEbookDraft: build.mutation({
            query: (queryArg) => ({
                url: `/admin/ebooks/${encodeURIComponent(String(queryArg.ebookId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["admin", "ebooks"],
        }),
        resolveLinkReports: build.mutation({
            query: (queryArg) => ({
                url: `/admin/ebooks/${encodeURIComponent(String(queryArg.ebookId))}/link-reports`,
                method: "DELETE",
            }),
            invalidatesTags: ["admin", "ebooks"],
        }),
        getEbookCuration: build.query({
            query: () => ({ url: `/admin/ebook-curation` }),
            providesTags: ["admin", "ebooks"],
        }),
        setFeaturedEbook: build.mutation({
            query: (queryArg) => ({
                url: `/admin/ebook-curation/featured`,
                method: "PUT",
                body: queryArg.featuredEbookRequest,
            }),
            invalidatesTags: ["admin", "ebooks"],
        }),
        reorderEbookCollections: build.mutation({
            query: (queryArg) => ({
                url: `/admin/ebook-curation/order`,
                method: "PUT",
                body: queryArg.ebookCollectionOrderRequest,
            }),
            invalidatesTags: ["admin", "ebooks"],
        }),
        createEbookCollection: build.mutation({
            query: (queryArg) => ({
                url: `/admin/ebook-collections`,
                method: "POST",
                body: queryArg.ebookCollectionRequest,
            }),
            invalidatesTags: ["admin", "ebooks"],
        }),
        updateEbookCollection: build.mutation({
            query: (queryArg) => ({
                url: `/admin/ebook-collections/${encodeURIComponent(String(queryArg.collectionId))}`,
                method: "PUT",
                body: queryArg.ebookCollectionRequest,
            }),
            invalidatesTags: ["admin", "ebooks"],
        }),
        deleteEbookCollection: build.mutation({
            query: (queryArg) => ({
                url: `/admin/ebook-collections/${encodeURIComponent(String(queryArg.collectionId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["admin", "ebooks"],
        }),
        getReadingList: build.query({
            query: () => ({ url: `/reading-list` }),
            providesTags: ["readingList", "ebooks"],
        }),
        setReadingStatus: build.mutation({
            query: (queryArg) => ({
                url: `/reading-list/${encodeURIComponent(String(queryArg.ebookId))}/status`,
                method: "PUT",
                body: queryArg.readingStatusRequest,
            }),
            invalidatesTags: ["readingList"],
        }),
        setReadingProgress: build.mutation({
            query: (queryArg) => ({
                url: `/reading-list/${encodeURIComponent(String(queryArg.ebookId))}/progress`,
                method: "PUT",
                body: queryArg.readingProgressRequest,
            }),
            invalidatesTags: ["readingList"],
        }),
        rateEbook: build.mutation({
            query: (queryArg) => ({
                url: `/reading-list/${encodeURIComponent(String(queryArg.ebookId))}/rating`,
                method: "PUT",
                body: queryArg.ebookRatingRequest,
            }),
            invalidatesTags: ["readingList", "ebooks"],
        }),
        removeFromReadingList: build.mutation({
            query: (queryArg) => ({
                url: `/reading-list/${encodeURIComponent(String(queryArg.ebookId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["readingList", "ebooks"],
        }),
        listReadingNotes: build.query({
            query: (queryArg) => ({
                url: `/reading-list/${encodeURIComponent(String(queryArg.ebookId))}/notes`,
            }),
            providesTags: ["readingList"],
        }),
        saveReadingNote: build.mutation({
            query: (queryArg) => ({
                url: `/reading-list/${encodeURIComponent(String(queryArg.ebookId))}/notes/${encodeURIComponent(String(queryArg.noteId))}`,
                method: "PUT",
                body: queryArg.readingNoteRequest,
            }),
            invalidatesTags: ["readingList"],
        }),
        deleteReadingNote: build.mutation({
            query: (queryArg) => ({
                url: `/reading-list/${encodeURIComponent(String(queryArg.ebookId))}/notes/${encodeURIComponent(String(queryArg.noteId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["readingList"],
        }),
        getEbookLibrary: build.query({
            query: () => ({ url: `/ebook-library` }),
            providesTags: ["ebooks", "readingList", "resume", "user"],
        }),
        getEbookCollection: build.query({
            query: (queryArg) => ({
                url: `/ebook-collections/${encodeURIComponent(String(queryArg.collectionId))}`,
            }),
            providesTags: ["ebooks"],
        }),
        listEbooks: build.query({
            query: (queryArg) => ({
                url: `/ebooks`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    search: queryArg.search,
                    topic: queryArg.topic,
                    level: queryArg.level,
                    language: queryArg.language,
                    isFree: queryArg.isFree,
                },
            }),
            providesTags: ["ebooks"],
        }),
        getEbook: build.query({
            query: (queryArg) => ({
                url: `/ebooks/${encodeURIComponent(String(queryArg.ebookId))}`,
            }),
            providesTags: ["ebooks"],
        }),
        recordEbookOpen: build.mutation({
            query: (queryArg) => ({
                url: `/ebooks/${encodeURIComponent(String(queryArg.ebookId))}/opens`,
                method: "POST",
            }),
            invalidatesTags: [],
        }),
        reportBrokenLink: build.mutation({
            query: (queryArg) => ({
                url: `/ebooks/${encodeURIComponent(String(queryArg.ebookId))}/link-report`,
                method: "PUT",
            }),
            invalidatesTags: [],
        }),
        getFeeProcedure: build.query({
            query: (queryArg) => ({
                url: `/admin/fee-procedures/${encodeURIComponent(String(queryArg.procedureCode))}`,
            }),
            providesTags: ["admin", "fees"],
        }),
        updateFeeProcedure: build.mutation({
            query: (queryArg) => ({
                url: `/admin/fee-procedures/${encodeURIComponent(String(queryArg.procedureCode))}`,
                method: "PUT",
                body: queryArg.feeProcedureRequest,
            }),
            invalidatesTags: ["admin", "fees"],
        }),
        createFeeItem: build.mutation({
            query: (queryArg) => ({
                url: `/admin/fee-items`,
                method: "POST",
                body: queryArg.feeRow,
            }),
            invalidatesTags: ["admin", "fees"],
        }),
        updateFeeItem: build.mutation({
            query: (queryArg) => ({
                url: `/admin/fee-items/${encodeURIComponent(String(queryArg.itemId))}`,
                method: "PUT",
                body: queryArg.feeItemRequest,
            }),
            invalidatesTags: ["admin", "fees"],
        }),
        deleteFeeItem: build.mutation({
            query: (queryArg) => ({
                url: `/admin/fee-items/${encodeURIComponent(String(queryArg.itemId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["admin", "fees"],
        }),
        previewFeeImport: build.mutation({
            query: (queryArg) => ({
                url: `/admin/fee-imports/preview`,
                method: "POST",
                body: queryArg.bodyPreviewFeeImport,
            }),
            invalidatesTags: ["admin", "fees"],
        }),
        applyFeeImport: build.mutation({
            query: (queryArg) => ({
                url: `/admin/fee-imports`,
                method: "POST",
                body: queryArg.bodyApplyFeeImport,
            }),
            invalidatesTags: ["admin", "fees"],
        }),
        getFeeTable: build.query({
            query: () => ({ url: `/fees` }),
            providesTags: ["fees"],
        }),
        getFavoriteFees: build.query({
            query: () => ({ url: `/favorite-fees` }),
            providesTags: ["favoriteFees"],
        }),
        addFavoriteFee: build.mutation({
            query: (queryArg) => ({
                url: `/favorite-fees/${encodeURIComponent(String(queryArg.procedureCode))}`,
                method: "PUT",
            }),
            invalidatesTags: ["favoriteFees"],
        }),
        removeFavoriteFee: build.mutation({
            query: (queryArg) => ({
                url: `/favorite-fees/${encodeURIComponent(String(queryArg.procedureCode))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["favoriteFees"],
        }),
        syncJournal: build.mutation({
            query: (queryArg) => ({
                url: `/journal/sync`,
                method: "POST",
                body: queryArg.journalSyncRequest,
            }),
            invalidatesTags: ["journal"],
        }),
        uploadMedia: build.mutation({
            query: (queryArg) => ({
                url: `/media`,
                method: "POST",
                body: queryArg.bodyUploadMedia,
            }),
            invalidatesTags: ["media"],
        }),
        downloadMedia: build.query({
            query: (queryArg) => ({
                url: `/media/${encodeURIComponent(String(queryArg.key))}`,
                params: {
                    size: queryArg.size,
                },
            }),
            providesTags: ["media"],
        }),
        listNotifications: build.query({
            query: (queryArg) => ({
                url: `/notifications`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["notifications"],
        }),
        countUnreadNotifications: build.query({
            query: () => ({ url: `/notifications/unread-count` }),
            providesTags: ["notifications"],
        }),
        markAllNotificationsRead: build.mutation({
            query: () => ({ url: `/notifications/read`, method: "POST" }),
            invalidatesTags: ["notifications"],
        }),
        markNotificationRead: build.mutation({
            query: (queryArg) => ({
                url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
                method: "POST",
            }),
            invalidatesTags: ["notifications"],
        }),
        markTargetNotificationsRead: build.mutation({
            query: (queryArg) => ({
                url: `/notifications/targets/${encodeURIComponent(String(queryArg.targetId))}/read`,
                method: "POST",
            }),
            invalidatesTags: ["notifications"],
        }),
        getNotificationToggles: build.query({
            query: () => ({ url: `/notification-toggles` }),
            providesTags: ["notificationToggles"],
        }),
        updateNotificationToggles: build.mutation({
            query: (queryArg) => ({
                url: `/notification-toggles`,
                method: "PATCH",
                body: queryArg.notificationTogglesRequest,
            }),
            invalidatesTags: ["notificationToggles"],
        }),
        sendEmailCode: build.mutation({
            query: (queryArg) => ({
                url: `/users/me/email/code`,
                method: "POST",
                body: queryArg.emailCodeRequest,
            }),
            invalidatesTags: [],
        }),
        confirmEmail: build.mutation({
            query: (queryArg) => ({
                url: `/users/me/email/confirmation`,
                method: "POST",
                body: queryArg.emailConfirmationRequest,
            }),
            invalidatesTags: ["user"],
        }),
        listAdminPolicyNotes: build.query({
            query: (queryArg) => ({
                url: `/admin/policy-notes`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["admin", "policies"],
        }),
        createPolicyNote: build.mutation({
            query: (queryArg) => ({
                url: `/admin/policy-notes`,
                method: "POST",
                body: queryArg.policyNoteRequest,
            }),
            invalidatesTags: ["admin", "policies"],
        }),
        getAdminPolicyNote: build.query({
            query: (queryArg) => ({
                url: `/admin/policy-notes/${encodeURIComponent(String(queryArg.noteId))}`,
            }),
            providesTags: ["admin", "policies"],
        }),
        updatePolicyNote: build.mutation({
            query: (queryArg) => ({
                url: `/admin/policy-notes/${encodeURIComponent(String(queryArg.noteId))}`,
                method: "PUT",
                body: queryArg.policyNoteRequest,
            }),
            invalidatesTags: ["admin", "policies"],
        }),
        deletePolicyNote: build.mutation({
            query: (queryArg) => ({
                url: `/admin/policy-notes/${encodeURIComponent(String(queryArg.noteId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["admin", "policies"],
        }),
        listPolicyNotes: build.query({
            query: (queryArg) => ({
                url: `/policy-notes`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["policies"],
        }),
        getPolicyNote: build.query({
            query: (queryArg) => ({
                url: `/policy-notes/${encodeURIComponent(String(queryArg.noteId))}`,
            }),
            providesTags: ["policies"],
        }),
        listClinicPostings: build.query({
            query: (queryArg) => ({
                url: `/clinic/postings`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    status: queryArg.status,
                },
            }),
            providesTags: ["clinic", "applications"],
        }),
        createPosting: build.mutation({
            query: (queryArg) => ({
                url: `/clinic/postings`,
                method: "POST",
                body: queryArg.newPostingRequest,
            }),
            invalidatesTags: ["clinic"],
        }),
        previewPosting: build.mutation({
            query: (queryArg) => ({
                url: `/clinic/postings/preview`,
                method: "POST",
                body: queryArg.postingRequest,
            }),
            invalidatesTags: [],
        }),
        getClinicPosting: build.query({
            query: (queryArg) => ({
                url: `/clinic/postings/${encodeURIComponent(String(queryArg.postingId))}`,
            }),
            providesTags: ["clinic", "applications"],
        }),
        updatePosting: build.mutation({
            query: (queryArg) => ({
                url: `/clinic/postings/${encodeURIComponent(String(queryArg.postingId))}`,
                method: "PUT",
                body: queryArg.postingRequest,
            }),
            invalidatesTags: ["clinic", "applicants"],
        }),
        closePosting: build.mutation({
            query: (queryArg) => ({
                url: `/clinic/postings/${encodeURIComponent(String(queryArg.postingId))}/close`,
                method: "POST",
                body: queryArg.closePostingRequest,
            }),
            invalidatesTags: ["clinic", "applicants"],
        }),
        reportPosting: build.mutation({
            query: (queryArg) => ({
                url: `/postings/${encodeURIComponent(String(queryArg.postingId))}/report`,
                method: "PUT",
                body: queryArg.postingReportRequest,
            }),
            invalidatesTags: [],
        }),
        listPostingReports: build.query({
            query: (queryArg) => ({
                url: `/admin/posting-reports`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["admin"],
        }),
        upholdPostingReport: build.mutation({
            query: (queryArg) => ({
                url: `/admin/posting-reports/${encodeURIComponent(String(queryArg.reportId))}/uphold`,
                method: "POST",
            }),
            invalidatesTags: ["admin", "postings"],
        }),
        dismissPostingReport: build.mutation({
            query: (queryArg) => ({
                url: `/admin/posting-reports/${encodeURIComponent(String(queryArg.reportId))}/dismiss`,
                method: "POST",
            }),
            invalidatesTags: ["admin"],
        }),
        getSharedPosting: build.query({
            query: (queryArg) => ({
                url: `/clinic/shared-postings/${encodeURIComponent(String(queryArg.postingId))}`,
            }),
            providesTags: ["clinic"],
        }),
        listQuestions: build.query({
            query: (queryArg) => ({
                url: `/admin/questions`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                    search: queryArg.search,
                    topic: queryArg.topic,
                    isPublished: queryArg.isPublished,
                },
            }),
            providesTags: ["admin", "quizzes"],
        }),
        createQuestion: build.mutation({
            query: (queryArg) => ({
                url: `/admin/questions`,
                method: "POST",
                body: queryArg.questionRequest,
            }),
            invalidatesTags: ["admin", "quizzes"],
        }),
        getQuestion: build.query({
            query: (queryArg) => ({
                url: `/admin/questions/${encodeURIComponent(String(queryArg.questionId))}`,
            }),
            providesTags: ["admin", "quizzes"],
        }),
        updateQuestion: build.mutation({
            query: (queryArg) => ({
                url: `/admin/questions/${encodeURIComponent(String(queryArg.questionId))}`,
                method: "PUT",
                body: queryArg.questionRequest,
            }),
            invalidatesTags: ["admin", "quizzes"],
        }),
        deleteQuestion: build.mutation({
            query: (queryArg) => ({
                url: `/admin/questions/${encodeURIComponent(String(queryArg.questionId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["admin", "quizzes"],
        }),
        getQuizSchedule: build.query({
            query: () => ({ url: `/admin/quiz-schedule` }),
            providesTags: ["admin", "quizzes"],
        }),
        scheduleQuiz: build.mutation({
            query: (queryArg) => ({
                url: `/admin/quiz-schedule/${encodeURIComponent(String(queryArg.quizDate))}`,
                method: "PUT",
                body: queryArg.quizScheduleRequest,
            }),
            invalidatesTags: ["admin", "quizzes"],
        }),
        unscheduleQuiz: build.mutation({
            query: (queryArg) => ({
                url: `/admin/quiz-schedule/${encodeURIComponent(String(queryArg.quizDate))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["admin", "quizzes"],
        }),
        getDailyQuiz: build.query({
            query: () => ({ url: `/quizzes/today` }),
            providesTags: ["quizzes"],
        }),
        submitQuizAnswer: build.mutation({
            query: (queryArg) => ({
                url: `/quizzes/${encodeURIComponent(String(queryArg.quizId))}/answers`,
                method: "POST",
                body: queryArg.quizAnswerRequest,
            }),
            invalidatesTags: ["quizzes"],
        }),
        listMissedQuestions: build.query({
            query: (queryArg) => ({
                url: `/quizzes/missed-questions`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["quizzes"],
        }),
        getRegions: build.query({
            query: () => ({ url: `/regions` }),
            providesTags: ["regions"],
        }),
        createParseJob: build.mutation({
            query: (queryArg) => ({
                url: `/parse-jobs`,
                method: "POST",
                body: queryArg.parseJobRequest,
            }),
            invalidatesTags: ["parseJobs"],
        }),
        getParseJob: build.query({
            query: (queryArg) => ({
                url: `/parse-jobs/${encodeURIComponent(String(queryArg.jobId))}`,
            }),
            providesTags: ["parseJobs"],
        }),
        deleteParseJob: build.mutation({
            query: (queryArg) => ({
                url: `/parse-jobs/${encodeURIComponent(String(queryArg.jobId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["parseJobs"],
        }),
        getResume: build.query({
            query: () => ({ url: `/resume` }),
            providesTags: ["resume"],
        }),
        saveResume: build.mutation({
            query: (queryArg) => ({
                url: `/resume`,
                method: "PUT",
                body: queryArg.resumeRequest,
            }),
            invalidatesTags: ["resume"],
        }),
        getExperienceLength: build.query({
            query: (queryArg) => ({
                url: `/resume/experience-length`,
                params: {
                    periods: queryArg.periods,
                },
            }),
            providesTags: ["resume"],
        }),
        exportResumePdf: build.query({
            query: (queryArg) => ({
                url: `/resume/pdf`,
                params: {
                    language: queryArg.language,
                },
            }),
            providesTags: ["resume"],
        }),
        getReviewQueueSizes: build.query({
            query: () => ({ url: `/admin/review-queues` }),
            providesTags: ["admin"],
        }),
        getSkills: build.query({
            query: () => ({ url: `/skills` }),
            providesTags: ["skills"],
        }),
        getDeletionStatus: build.query({
            query: (queryArg) => ({
                url: `/users/${encodeURIComponent(String(queryArg.userId))}/deletion`,
            }),
            providesTags: [],
        }),
        getCurrentUser: build.query({
            query: () => ({ url: `/users/me` }),
            providesTags: ["user"],
        }),
        updateProfile: build.mutation({
            query: (queryArg) => ({
                url: `/users/me`,
                method: "PATCH",
                body: queryArg.profileRequest,
            }),
            invalidatesTags: ["user"],
        }),
        deleteAccount: build.mutation({
            query: (queryArg) => ({
                url: `/users/me`,
                method: "DELETE",
                params: {
                    deleteContent: queryArg.deleteContent,
                },
            }),
            invalidatesTags: ["user"],
        }),
        completeOnboarding: build.mutation({
            query: (queryArg) => ({
                url: `/users/me/onboarding`,
                method: "POST",
                body: queryArg.onboardingRequest,
            }),
            invalidatesTags: ["user"],
        }),
        saveLocation: build.mutation({
            query: (queryArg) => ({
                url: `/users/me/location`,
                method: "PUT",
                body: queryArg.coordinates,
            }),
            invalidatesTags: ["user"],
        }),
        deleteLocation: build.mutation({
            query: () => ({ url: `/users/me/location`, method: "DELETE" }),
            invalidatesTags: ["user"],
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export const { useListPostingsQuery, useFindNearbyPostingsQuery, useGetPostingQuery, useListSavedPostingsQuery, useGetSavedPostingIdsQuery, useSavePostingMutation, useUnsavePostingMutation, useListHiddenClinicsQuery, useHideClinicMutation, useUnhideClinicMutation, useListApplicantsQuery, useCountApplicantsQuery, useGetApplicantQuery, useChangeApplicantStatusMutation, useCreateApplicationMutation, useListApplicationsQuery, useCountApplicationsQuery, useGetAppliedPostingIdsQuery, useGetApplicationQuery, useWithdrawApplicationMutation, useSendUpdatedResumeMutation, useReplyToApplicationMutation, useListIdentitiesQuery, useLinkIdentityMutation, useUnlinkIdentityMutation, useListSignedInDevicesQuery, useSignOutOtherDevicesMutation, useSignOutDeviceMutation, useCreateNonceMutation, useRefreshSessionMutation, useSignOutMutation, useSignInMutation, useGetCharacterQuery, useFeedCharacterMutation, usePetCharacterMutation, useListClinicsQuery, useGetClinicReviewQuery, useReviewClinicMutation, useGetOwnClinicQuery, useSubmitClinicMutation, useUpdateClinicContactMutation, useListReportedContentQuery, useDecideContentReportsMutation, useHideCommentMutation, useListSuspendedUsersQuery, useSuspendUserMutation, useLiftSuspensionMutation, useListModerationRecordsQuery, useListPostsQuery, useCreatePostMutation, useGetPostQuery, useUpdatePostMutation, useDeletePostMutation, useLikePostMutation, useUnlikePostMutation, useListCommentsQuery, useCreateCommentMutation, useDeleteCommentMutation, useReportContentMutation, useListBlockedUsersQuery, useBlockAuthorMutation, useUnblockUserMutation, useListAdminEbooksQuery, useCreateEbookMutation, useGetEbookStatisticsQuery, useGetAdminEbookQuery, useUpdateEbookMutation, useDeleteEbookDraftMutation, useResolveLinkReportsMutation, useGetEbookCurationQuery, useSetFeaturedEbookMutation, useReorderEbookCollectionsMutation, useCreateEbookCollectionMutation, useUpdateEbookCollectionMutation, useDeleteEbookCollectionMutation, useGetReadingListQuery, useSetReadingStatusMutation, useSetReadingProgressMutation, useRateEbookMutation, useRemoveFromReadingListMutation, useListReadingNotesQuery, useSaveReadingNoteMutation, useDeleteReadingNoteMutation, useGetEbookLibraryQuery, useGetEbookCollectionQuery, useListEbooksQuery, useGetEbookQuery, useRecordEbookOpenMutation, useReportBrokenLinkMutation, useGetFeeProcedureQuery, useUpdateFeeProcedureMutation, useCreateFeeItemMutation, useUpdateFeeItemMutation, useDeleteFeeItemMutation, usePreviewFeeImportMutation, useApplyFeeImportMutation, useGetFeeTableQuery, useGetFavoriteFeesQuery, useAddFavoriteFeeMutation, useRemoveFavoriteFeeMutation, useSyncJournalMutation, useUploadMediaMutation, useDownloadMediaQuery, useListNotificationsQuery, useCountUnreadNotificationsQuery, useMarkAllNotificationsReadMutation, useMarkNotificationReadMutation, useMarkTargetNotificationsReadMutation, useGetNotificationTogglesQuery, useUpdateNotificationTogglesMutation, useSendEmailCodeMutation, useConfirmEmailMutation, useListAdminPolicyNotesQuery, useCreatePolicyNoteMutation, useGetAdminPolicyNoteQuery, useUpdatePolicyNoteMutation, useDeletePolicyNoteMutation, useListPolicyNotesQuery, useGetPolicyNoteQuery, useListClinicPostingsQuery, useCreatePostingMutation, usePreviewPostingMutation, useGetClinicPostingQuery, useUpdatePostingMutation, useClosePostingMutation, useReportPostingMutation, useListPostingReportsQuery, useUpholdPostingReportMutation, useDismissPostingReportMutation, useGetSharedPostingQuery, useListQuestionsQuery, useCreateQuestionMutation, useGetQuestionQuery, useUpdateQuestionMutation, useDeleteQuestionMutation, useGetQuizScheduleQuery, useScheduleQuizMutation, useUnscheduleQuizMutation, useGetDailyQuizQuery, useSubmitQuizAnswerMutation, useListMissedQuestionsQuery, useGetRegionsQuery, useCreateParseJobMutation, useGetParseJobQuery, useDeleteParseJobMutation, useGetResumeQuery, useSaveResumeMutation, useGetExperienceLengthQuery, useExportResumePdfQuery, useGetReviewQueueSizesQuery, useGetSkillsQuery, useGetDeletionStatusQuery, useGetCurrentUserQuery, useUpdateProfileMutation, useDeleteAccountMutation, useCompleteOnboardingMutation, useSaveLocationMutation, useDeleteLocationMutation, } = injectedRtkApi;
