// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../api.service";
export const addTagTypes = [
    "applicants",
    "applications",
    "resume",
    "auth",
    "media",
    "postings",
    "user",
    "hiddenClinics",
    "savedPostings",
    "regions",
    "skills",
];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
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
            providesTags: ["applicants"],
        }),
        changeApplicantStatus: build.mutation({
            query: (queryArg) => ({
                url: `/applicants/${encodeURIComponent(String(queryArg.applicationId))}/status`,
                method: "PUT",
                body: queryArg.statusRequest,
            }),
            invalidatesTags: ["applicants"],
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
        signInWithGoogle: build.mutation({
            query: (queryArg) => ({
                url: `/auth/google`,
                method: "POST",
                body: queryArg.googleSignInRequest,
            }),
            invalidatesTags: ["auth"],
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
        getRegions: build.query({
            query: () => ({ url: `/regions` }),
            providesTags: ["regions"],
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
        getSkills: build.query({
            query: () => ({ url: `/skills` }),
            providesTags: ["skills"],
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
export const { useListApplicantsQuery, useCountApplicantsQuery, useGetApplicantQuery, useChangeApplicantStatusMutation, useCreateApplicationMutation, useListApplicationsQuery, useCountApplicationsQuery, useGetApplicationQuery, useWithdrawApplicationMutation, useSendUpdatedResumeMutation, useReplyToApplicationMutation, useRefreshSessionMutation, useSignOutMutation, useSignInWithGoogleMutation, useUploadMediaMutation, useDownloadMediaQuery, useListPostingsQuery, useFindNearbyPostingsQuery, useGetPostingQuery, useListSavedPostingsQuery, useGetSavedPostingIdsQuery, useSavePostingMutation, useUnsavePostingMutation, useListHiddenClinicsQuery, useHideClinicMutation, useUnhideClinicMutation, useGetRegionsQuery, useGetResumeQuery, useSaveResumeMutation, useGetSkillsQuery, useGetCurrentUserQuery, useUpdateProfileMutation, useCompleteOnboardingMutation, useSaveLocationMutation, useDeleteLocationMutation, } = injectedRtkApi;
