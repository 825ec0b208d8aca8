// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export type ListPostingsApiResponse =
  /** status 200 Successful Response */ PageScoredPosting;
export type ListPostingsApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string;
  region?: string | null;
  jobType?: JobType | null;
  payType?: PayType | null;
  occupation?: Occupation | null;
  benefits?: string[];
};
export type FindNearbyPostingsApiResponse =
  /** status 200 Successful Response */ NearbyPostings;
export type FindNearbyPostingsApiArg = {
  lat: number;
  lng: number;
  radiusKm: number;
};
export type GetPostingApiResponse =
  /** status 200 Successful Response */ PostingDetail;
export type GetPostingApiArg = {
  postingId: string;
};
export type ListSavedPostingsApiResponse =
  /** status 200 Successful Response */ PageScoredPosting;
export type ListSavedPostingsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetSavedPostingIdsApiResponse =
  /** status 200 Successful Response */ SavedPostingIds;
export type GetSavedPostingIdsApiArg = void;
export type SavePostingApiResponse = unknown;
export type SavePostingApiArg = {
  postingId: string;
};
export type UnsavePostingApiResponse = unknown;
export type UnsavePostingApiArg = {
  postingId: string;
};
export type ListHiddenClinicsApiResponse =
  /** status 200 Successful Response */ PageHiddenClinicResponse;
export type ListHiddenClinicsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type HideClinicApiResponse = unknown;
export type HideClinicApiArg = {
  clinicId: string;
};
export type UnhideClinicApiResponse = unknown;
export type UnhideClinicApiArg = {
  clinicId: string;
};
export type ListApplicantsApiResponse =
  /** status 200 Successful Response */ PageApplicant;
export type ListApplicantsApiArg = {
  cursor?: string | null;
  limit?: number;
  postingId?: string | null;
  status?: ApplicationStatus | null;
};
export type CountApplicantsApiResponse =
  /** status 200 Successful Response */ StatusCounts;
export type CountApplicantsApiArg = {
  postingId?: string | null;
};
export type GetApplicantApiResponse =
  /** status 200 Successful Response */ ApplicantDetail;
export type GetApplicantApiArg = {
  applicationId: string;
};
export type ChangeApplicantStatusApiResponse =
  /** status 200 Successful Response */ Applicant;
export type ChangeApplicantStatusApiArg = {
  applicationId: string;
  statusRequest: StatusRequest;
};
export type CreateApplicationApiResponse =
  /** status 201 Successful Response */ ApplicationResponseRead;
export type CreateApplicationApiArg = {
  applicationRequest: ApplicationRequest;
};
export type ListApplicationsApiResponse =
  /** status 200 Successful Response */ PageApplicationResponse;
export type ListApplicationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountApplicationsApiResponse =
  /** status 200 Successful Response */ StatusCounts;
export type CountApplicationsApiArg = void;
export type GetAppliedPostingIdsApiResponse =
  /** status 200 Successful Response */ AppliedPostingIds;
export type GetAppliedPostingIdsApiArg = void;
export type GetApplicationApiResponse =
  /** status 200 Successful Response */ ApplicationDetailRead;
export type GetApplicationApiArg = {
  applicationId: string;
};
export type WithdrawApplicationApiResponse =
  /** status 200 Successful Response */ ApplicationResponseRead;
export type WithdrawApplicationApiArg = {
  applicationId: string;
};
export type SendUpdatedResumeApiResponse =
  /** status 200 Successful Response */ ApplicationResponseRead;
export type SendUpdatedResumeApiArg = {
  applicationId: string;
};
export type ReplyToApplicationApiResponse =
  /** status 200 Successful Response */ ApplicationResponseRead;
export type ReplyToApplicationApiArg = {
  applicationId: string;
  replyRequest: ReplyRequest;
};
export type ListIdentitiesApiResponse =
  /** status 200 Successful Response */ LinkedIdentity[];
export type ListIdentitiesApiArg = void;
export type LinkIdentityApiResponse = unknown;
export type LinkIdentityApiArg = {
  provider: Provider;
  providerCredential: ProviderCredential;
};
export type UnlinkIdentityApiResponse =
  /** status 200 Successful Response */ RevocationResponse;
export type UnlinkIdentityApiArg = {
  provider: Provider;
};
export type ListSignedInDevicesApiResponse =
  /** status 200 Successful Response */ SignedInDevice[];
export type ListSignedInDevicesApiArg = void;
export type SignOutOtherDevicesApiResponse = unknown;
export type SignOutOtherDevicesApiArg = void;
export type SignOutDeviceApiResponse = unknown;
export type SignOutDeviceApiArg = {
  deviceId: string;
};
export type CreateNonceApiResponse =
  /** status 200 Successful Response */ NonceResponse;
export type CreateNonceApiArg = void;
export type RefreshSessionApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type RefreshSessionApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignInApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type SignInApiArg = {
  provider: Provider;
  signInRequest: SignInRequest;
};
export type GetCharacterApiResponse =
  /** status 200 Successful Response */ CharacterResponse;
export type GetCharacterApiArg = void;
export type FeedCharacterApiResponse =
  /** status 200 Successful Response */ CharacterResponse;
export type FeedCharacterApiArg = void;
export type PetCharacterApiResponse =
  /** status 200 Successful Response */ CharacterResponse;
export type PetCharacterApiArg = void;
export type ListClinicsApiResponse =
  /** status 200 Successful Response */ PageClinicResponse;
export type ListClinicsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: ClinicStatus;
  search?: string;
};
export type GetClinicReviewApiResponse =
  /** status 200 Successful Response */ ClinicReviewDetail;
export type GetClinicReviewApiArg = {
  clinicId: string;
};
export type ReviewClinicApiResponse =
  /** status 200 Successful Response */ ClinicResponse;
export type ReviewClinicApiArg = {
  clinicId: string;
  clinicReviewRequest: ClinicReviewRequest;
};
export type GetOwnClinicApiResponse =
  /** status 200 Successful Response */ OwnClinic;
export type GetOwnClinicApiArg = void;
export type SubmitClinicApiResponse =
  /** status 200 Successful Response */ ClinicResponse;
export type SubmitClinicApiArg = {
  clinicRequest: ClinicRequest;
};
export type UpdateClinicContactApiResponse = unknown;
export type UpdateClinicContactApiArg = {
  clinicContactRequest: ClinicContactRequest;
};
export type ListReportedContentApiResponse =
  /** status 200 Successful Response */ PageReportedContent;
export type ListReportedContentApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DecideContentReportsApiResponse = unknown;
export type DecideContentReportsApiArg = {
  contentDecisionRequest: ContentDecisionRequest;
};
export type HideCommentApiResponse = unknown;
export type HideCommentApiArg = {
  commentId: string;
};
export type ListSuspendedUsersApiResponse =
  /** status 200 Successful Response */ PageModeratedUser;
export type ListSuspendedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SuspendUserApiResponse = unknown;
export type SuspendUserApiArg = {
  userId: string;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = {
  userId: string;
};
export type ListModerationRecordsApiResponse =
  /** status 200 Successful Response */ PageModerationRecordResponse;
export type ListModerationRecordsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListPostsApiResponse =
  /** status 200 Successful Response */ PagePostSummary;
export type ListPostsApiArg = {
  cursor?: string | null;
  limit?: number;
  category?: PostCategory | null;
  feed?: BoardFeed;
  search?: string;
};
export type CreatePostApiResponse =
  /** status 201 Successful Response */ PostDetail;
export type CreatePostApiArg = {
  newPostRequest: NewPostRequest;
};
export type GetPostApiResponse =
  /** status 200 Successful Response */ PostDetail;
export type GetPostApiArg = {
  postId: string;
};
export type UpdatePostApiResponse =
  /** status 200 Successful Response */ PostDetail;
export type UpdatePostApiArg = {
  postId: string;
  postContent: PostContent;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  postId: string;
};
export type LikePostApiResponse =
  /** status 200 Successful Response */ LikeState;
export type LikePostApiArg = {
  postId: string;
};
export type UnlikePostApiResponse =
  /** status 200 Successful Response */ LikeState;
export type UnlikePostApiArg = {
  postId: string;
};
export type ListCommentsApiResponse =
  /** status 200 Successful Response */ PageCommentResponse;
export type ListCommentsApiArg = {
  postId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateCommentApiResponse =
  /** status 201 Successful Response */ CommentResponse;
export type CreateCommentApiArg = {
  postId: string;
  commentRequest: CommentRequest;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  commentId: string;
};
export type ReportContentApiResponse = unknown;
export type ReportContentApiArg = {
  contentReportRequest: ContentReportRequest;
};
export type ListBlockedUsersApiResponse =
  /** status 200 Successful Response */ PageBlockedUser;
export type ListBlockedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type BlockAuthorApiResponse = unknown;
export type BlockAuthorApiArg = {
  contentReference: ContentReference;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  blockId: string;
};
export type ListAdminEbooksApiResponse =
  /** status 200 Successful Response */ PageAdminEbook;
export type ListAdminEbooksApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string;
  status?: EbookStatus | null;
  isReported?: boolean;
};
export type CreateEbookApiResponse =
  /** status 201 Successful Response */ AdminEbook;
export type CreateEbookApiArg = {
  ebookRequest: EbookRequest;
};
export type GetEbookStatisticsApiResponse =
  /** status 200 Successful Response */ EbookStatistics;
export type GetEbookStatisticsApiArg = void;
export type GetAdminEbookApiResponse =
  /** status 200 Successful Response */ AdminEbook;
export type GetAdminEbookApiArg = {
  ebookId: string;
};
export type UpdateEbookApiResponse =
  /** status 200 Successful Response */ AdminEbook;
export type UpdateEbookApiArg = {
  ebookId: string;
  ebookRequest: EbookRequest;
};
export type DeleteEbookDraftApiResponse = unknown;
export type DeleteEbookDraftApiArg = {
  ebookId: string;
};
export type ResolveLinkReportsApiResponse = unknown;
export type ResolveLinkReportsApiArg = {
  ebookId: string;
};
export type GetEbookCurationApiResponse =
  /** status 200 Successful Response */ EbookCuration;
export type GetEbookCurationApiArg = void;
export type SetFeaturedEbookApiResponse = unknown;
export type SetFeaturedEbookApiArg = {
  featuredEbookRequest: FeaturedEbookRequest;
};
export type ReorderEbookCollectionsApiResponse = unknown;
export type ReorderEbookCollectionsApiArg = {
  ebookCollectionOrderRequest: EbookCollectionOrderRequest;
};
export type CreateEbookCollectionApiResponse = unknown;
export type CreateEbookCollectionApiArg = {
  ebookCollectionRequest: EbookCollectionRequest;
};
export type UpdateEbookCollectionApiResponse = unknown;
export type UpdateEbookCollectionApiArg = {
  collectionId: string;
  ebookCollectionRequest: EbookCollectionRequest;
};
export type DeleteEbookCollectionApiResponse = unknown;
export type DeleteEbookCollectionApiArg = {
  collectionId: string;
};
export type GetReadingListApiResponse =
  /** status 200 Successful Response */ ReadingList;
export type GetReadingListApiArg = void;
export type SetReadingStatusApiResponse = unknown;
export type SetReadingStatusApiArg = {
  ebookId: string;
  readingStatusRequest: ReadingStatusRequest;
};
export type SetReadingProgressApiResponse = unknown;
export type SetReadingProgressApiArg = {
  ebookId: string;
  readingProgressRequest: ReadingProgressRequest;
};
export type RateEbookApiResponse = unknown;
export type RateEbookApiArg = {
  ebookId: string;
  ebookRatingRequest: EbookRatingRequest;
};
export type RemoveFromReadingListApiResponse = unknown;
export type RemoveFromReadingListApiArg = {
  ebookId: string;
};
export type ListReadingNotesApiResponse =
  /** status 200 Successful Response */ ReadingNoteList;
export type ListReadingNotesApiArg = {
  ebookId: string;
};
export type SaveReadingNoteApiResponse =
  /** status 200 Successful Response */ ReadingNoteResponse;
export type SaveReadingNoteApiArg = {
  noteId: string;
  ebookId: string;
  readingNoteRequest: ReadingNoteRequest;
};
export type DeleteReadingNoteApiResponse = unknown;
export type DeleteReadingNoteApiArg = {
  ebookId: string;
  noteId: string;
};
export type GetEbookLibraryApiResponse =
  /** status 200 Successful Response */ EbookLibrary;
export type GetEbookLibraryApiArg = void;
export type GetEbookCollectionApiResponse =
  /** status 200 Successful Response */ EbookCollectionResponse;
export type GetEbookCollectionApiArg = {
  collectionId: string;
};
export type ListEbooksApiResponse =
  /** status 200 Successful Response */ PageEbook;
export type ListEbooksApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string;
  topic?: StudyTopic | null;
  level?: EbookLevel | null;
  language?: EbookLanguage | null;
  isFree?: boolean | null;
};
export type GetEbookApiResponse =
  /** status 200 Successful Response */ EbookDetail;
export type GetEbookApiArg = {
  ebookId: string;
};
export type RecordEbookOpenApiResponse = unknown;
export type RecordEbookOpenApiArg = {
  ebookId: string;
};
export type ReportBrokenLinkApiResponse = unknown;
export type ReportBrokenLinkApiArg = {
  ebookId: string;
};
export type GetFeeProcedureApiResponse =
  /** status 200 Successful Response */ FeeProcedureDetail;
export type GetFeeProcedureApiArg = {
  procedureCode: string;
};
export type UpdateFeeProcedureApiResponse =
  /** status 200 Successful Response */ FeeProcedureDetail;
export type UpdateFeeProcedureApiArg = {
  procedureCode: string;
  feeProcedureRequest: FeeProcedureRequest;
};
export type CreateFeeItemApiResponse =
  /** status 201 Successful Response */ FeeItemResponse;
export type CreateFeeItemApiArg = {
  feeRow: FeeRow;
};
export type UpdateFeeItemApiResponse =
  /** status 200 Successful Response */ FeeItemResponse;
export type UpdateFeeItemApiArg = {
  itemId: string;
  feeItemRequest: FeeItemRequest;
};
export type DeleteFeeItemApiResponse = unknown;
export type DeleteFeeItemApiArg = {
  itemId: string;
};
export type PreviewFeeImportApiResponse =
  /** status 200 Successful Response */ FeeImportReport;
export type PreviewFeeImportApiArg = {
  bodyPreviewFeeImport: BodyPreviewFeeImport;
};
export type ApplyFeeImportApiResponse =
  /** status 200 Successful Response */ FeeImportReport;
export type ApplyFeeImportApiArg = {
  bodyApplyFeeImport: BodyApplyFeeImport;
};
export type GetFeeTableApiResponse =
  /** status 200 Successful Response */ FeeTable;
export type GetFeeTableApiArg = void;
export type GetFavoriteFeesApiResponse =
  /** status 200 Successful Response */ FavoriteFeeCodes;
export type GetFavoriteFeesApiArg = void;
export type AddFavoriteFeeApiResponse = unknown;
export type AddFavoriteFeeApiArg = {
  procedureCode: string;
};
export type RemoveFavoriteFeeApiResponse = unknown;
export type RemoveFavoriteFeeApiArg = {
  procedureCode: string;
};
export type SyncJournalApiResponse =
  /** status 200 Successful Response */ JournalSyncResponse;
export type SyncJournalApiArg = {
  journalSyncRequest: JournalSyncRequest;
};
export type UploadMediaApiResponse =
  /** status 201 Successful Response */ MediaResponse;
export type UploadMediaApiArg = {
  bodyUploadMedia: BodyUploadMedia;
};
export type DownloadMediaApiResponse = unknown;
export type DownloadMediaApiArg = {
  key: string;
  size?: MediaSize;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageNotificationResponse;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadNotificationsApiResponse =
  /** status 200 Successful Response */ UnreadCount;
export type CountUnreadNotificationsApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type MarkTargetNotificationsReadApiResponse = unknown;
export type MarkTargetNotificationsReadApiArg = {
  targetId: string;
};
export type GetNotificationTogglesApiResponse =
  /** status 200 Successful Response */ NotificationToggles;
export type GetNotificationTogglesApiArg = void;
export type UpdateNotificationTogglesApiResponse =
  /** status 200 Successful Response */ NotificationToggles;
export type UpdateNotificationTogglesApiArg = {
  notificationTogglesRequest: NotificationTogglesRequest;
};
export type SendEmailCodeApiResponse = unknown;
export type SendEmailCodeApiArg = {
  emailCodeRequest: EmailCodeRequest;
};
export type ConfirmEmailApiResponse = unknown;
export type ConfirmEmailApiArg = {
  emailConfirmationRequest: EmailConfirmationRequest;
};
export type ListAdminPolicyNotesApiResponse =
  /** status 200 Successful Response */ PagePolicyNoteSummary;
export type ListAdminPolicyNotesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreatePolicyNoteApiResponse =
  /** status 201 Successful Response */ PolicyNoteDetail;
export type CreatePolicyNoteApiArg = {
  policyNoteRequest: PolicyNoteRequest;
};
export type GetAdminPolicyNoteApiResponse =
  /** status 200 Successful Response */ PolicyNoteDetail;
export type GetAdminPolicyNoteApiArg = {
  noteId: string;
};
export type UpdatePolicyNoteApiResponse =
  /** status 200 Successful Response */ PolicyNoteDetail;
export type UpdatePolicyNoteApiArg = {
  noteId: string;
  policyNoteRequest: PolicyNoteRequest;
};
export type DeletePolicyNoteApiResponse = unknown;
export type DeletePolicyNoteApiArg = {
  noteId: string;
};
export type ListPolicyNotesApiResponse =
  /** status 200 Successful Response */ PagePolicyNoteSummary;
export type ListPolicyNotesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetPolicyNoteApiResponse =
  /** status 200 Successful Response */ PolicyNoteDetail;
export type GetPolicyNoteApiArg = {
  noteId: string;
};
export type ListClinicPostingsApiResponse =
  /** status 200 Successful Response */ PageClinicPosting;
export type ListClinicPostingsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: PostingStatus;
};
export type CreatePostingApiResponse =
  /** status 201 Successful Response */ PostingResponse;
export type CreatePostingApiArg = {
  newPostingRequest: NewPostingRequest;
};
export type PreviewPostingApiResponse =
  /** status 200 Successful Response */ PostingResponse;
export type PreviewPostingApiArg = {
  postingRequest: PostingRequest;
};
export type GetClinicPostingApiResponse =
  /** status 200 Successful Response */ ClinicPosting;
export type GetClinicPostingApiArg = {
  postingId: string;
};
export type UpdatePostingApiResponse =
  /** status 200 Successful Response */ PostingResponse;
export type UpdatePostingApiArg = {
  postingId: string;
  postingRequest: PostingRequest;
};
export type ClosePostingApiResponse =
  /** status 200 Successful Response */ PostingResponse;
export type ClosePostingApiArg = {
  postingId: string;
  closePostingRequest: ClosePostingRequest;
};
export type ReportPostingApiResponse = unknown;
export type ReportPostingApiArg = {
  postingId: string;
  postingReportRequest: PostingReportRequest;
};
export type ListPostingReportsApiResponse =
  /** status 200 Successful Response */ PagePostingReportResponse;
export type ListPostingReportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type UpholdPostingReportApiResponse = unknown;
export type UpholdPostingReportApiArg = {
  reportId: string;
};
export type DismissPostingReportApiResponse = unknown;
export type DismissPostingReportApiArg = {
  reportId: string;
};
export type GetSharedPostingApiResponse =
  /** status 200 Successful Response */ SharedPosting;
export type GetSharedPostingApiArg = {
  postingId: string;
};
export type ListQuestionsApiResponse =
  /** status 200 Successful Response */ PageAdminQuestion;
export type ListQuestionsApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string;
  topic?: StudyTopic | null;
  isPublished?: boolean | null;
};
export type CreateQuestionApiResponse =
  /** status 201 Successful Response */ AdminQuestion;
export type CreateQuestionApiArg = {
  questionRequest: QuestionRequest;
};
export type GetQuestionApiResponse =
  /** status 200 Successful Response */ AdminQuestion;
export type GetQuestionApiArg = {
  questionId: string;
};
export type UpdateQuestionApiResponse =
  /** status 200 Successful Response */ AdminQuestion;
export type UpdateQuestionApiArg = {
  questionId: string;
  questionRequest: QuestionRequest;
};
export type DeleteQuestionApiResponse = unknown;
export type DeleteQuestionApiArg = {
  questionId: string;
};
export type GetQuizScheduleApiResponse =
  /** status 200 Successful Response */ QuizSchedule;
export type GetQuizScheduleApiArg = void;
export type ScheduleQuizApiResponse = unknown;
export type ScheduleQuizApiArg = {
  quizDate: string;
  quizScheduleRequest: QuizScheduleRequest;
};
export type UnscheduleQuizApiResponse = unknown;
export type UnscheduleQuizApiArg = {
  quizDate: string;
};
export type GetDailyQuizApiResponse =
  /** status 200 Successful Response */ DailyQuiz;
export type GetDailyQuizApiArg = void;
export type SubmitQuizAnswerApiResponse =
  /** status 200 Successful Response */ DailyQuiz;
export type SubmitQuizAnswerApiArg = {
  quizId: string;
  quizAnswerRequest: QuizAnswerRequest;
};
export type ListMissedQuestionsApiResponse =
  /** status 200 Successful Response */ PageMissedQuestion;
export type ListMissedQuestionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetRegionsApiResponse = /** status 200 Successful Response */ {
  [key: string]: Region;
};
export type GetRegionsApiArg = void;
export type CreateParseJobApiResponse =
  /** status 201 Successful Response */ ParseJobResponse;
export type CreateParseJobApiArg = {
  parseJobRequest: ParseJobRequest;
};
export type GetParseJobApiResponse =
  /** status 200 Successful Response */ ParseJobResponse;
export type GetParseJobApiArg = {
  jobId: string;
};
export type DeleteParseJobApiResponse = unknown;
export type DeleteParseJobApiArg = {
  jobId: string;
};
export type GetResumeApiResponse =
  /** status 200 Successful Response */ ResumeResponse;
export type GetResumeApiArg = void;
export type SaveResumeApiResponse =
  /** status 200 Successful Response */ ResumeResponse;
export type SaveResumeApiArg = {
  resumeRequest: ResumeRequest;
};
export type GetExperienceLengthApiResponse =
  /** status 200 Successful Response */ ExperienceLength;
export type GetExperienceLengthApiArg = {
  periods: string[];
};
export type ExportResumePdfApiResponse = unknown;
export type ExportResumePdfApiArg = {
  language: "ko" | "en";
};
export type GetReviewQueueSizesApiResponse =
  /** status 200 Successful Response */ ReviewQueueSizes;
export type GetReviewQueueSizesApiArg = void;
export type GetSkillsApiResponse = /** status 200 Successful Response */ {
  [key: string]: Skill;
};
export type GetSkillsApiArg = void;
export type GetDeletionStatusApiResponse =
  /** status 200 Successful Response */ DeletionStatus;
export type GetDeletionStatusApiArg = {
  userId: string;
};
export type GetCurrentUserApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type GetCurrentUserApiArg = void;
export type UpdateProfileApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type UpdateProfileApiArg = {
  profileRequest: ProfileRequest;
};
export type DeleteAccountApiResponse =
  /** status 200 Successful Response */ RevocationResponse;
export type DeleteAccountApiArg = {
  deleteContent?: boolean;
};
export type CompleteOnboardingApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type CompleteOnboardingApiArg = {
  onboardingRequest: OnboardingRequest;
};
export type SaveLocationApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type SaveLocationApiArg = {
  coordinates: Coordinates;
};
export type DeleteLocationApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type DeleteLocationApiArg = void;
export type JobType = "fulltime" | "parttime" | "temp";
export type PayType = "monthly" | "hourly" | "annual";
export type PostingStatus = "open" | "closed";
export type ScoredPosting = {
  id: string;
  clinicId: string;
  clinicName: string;
  title: string;
  jobType: JobType;
  payType: PayType;
  payMin: number;
  payMax: number;
  region: string;
  lat: number;
  lng: number;
  tags: string[];
  benefits: string[];
  status: PostingStatus;
  postedAt: string;
  score: number;
  matchedTags: string[];
};
export type PageScoredPosting = {
  items: ScoredPosting[];
  nextCursor: string | null;
};
export type FieldError = {
  code: string;
  context?: {
    [key: string]: string | number | number;
  } | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: FieldError;
  } | null;
};
export type Occupation =
  "hygienist" | "assistant" | "coordinator" | "technician" | "student";
export type NearbyPostings = {
  items: ScoredPosting[];
  isTruncated: boolean;
};
export type Weekday = "mon" | "tue" | "wed" | "thu" | "fri" | "sat" | "sun";
export type PayComparison = {
  medianMonthlyPay: number;
  postingCount: number;
};
export type ResumeRequirement = "name" | "phone" | "experience" | "review";
export type PostingDetail = {
  jobType: JobType;
  payType: PayType;
  payMin: number;
  payMax: number;
  workDays: Weekday[];
  startTime: string;
  endTime: string;
  weeklyHours: number;
  id: string;
  clinicId: string;
  clinicName: string;
  title: string;
  region: string;
  lat: number;
  lng: number;
  tags: string[];
  benefits: string[];
  status: PostingStatus;
  postedAt: string;
  recruiterId: string | null;
  occupation: Occupation;
  address: string;
  description: string;
  minExperienceYears: number;
  monthlyPay: number;
  closesOn: string;
  score: number;
  matchedTags: string[];
  clinicPhone: string;
  isClinicVerified: boolean;
  isClinicHidden: boolean;
  isCurrentEmployer: boolean;
  payComparison: PayComparison | null;
  applicationId: string | null;
  isWithdrawn: boolean;
  missingRequirements: ResumeRequirement[];
};
export type SavedPostingIds = {
  postingIds: string[];
};
export type HiddenClinicResponse = {
  id: string;
  name: string;
  region: string;
};
export type PageHiddenClinicResponse = {
  items: HiddenClinicResponse[];
  nextCursor: string | null;
};
export type ApplicationStatus =
  "submitted" | "viewed" | "interview" | "offered" | "rejected" | "withdrawn";
export type StatusChange = {
  status: ApplicationStatus;
  changedAt: string;
};
export type SeekerReply = "accepted" | "declined";
export type Applicant = {
  id: string;
  postingId: string;
  status: ApplicationStatus;
  history: StatusChange[];
  interviewAt: string | null;
  interviewNote: string;
  reply: SeekerReply | null;
  createdAt: string;
  updatedAt: string;
  postingTitle: string;
  name: string | null;
  occupation: Occupation | null;
  isNewGraduate: boolean;
  experienceMonths: number;
  skills: string[];
  matchedTags: string[];
  allowedStatuses: ApplicationStatus[];
};
export type PageApplicant = {
  items: Applicant[];
  nextCursor: string | null;
};
export type StatusCounts = {
  submitted?: number;
  viewed?: number;
  interview?: number;
  offered?: number;
  rejected?: number;
  withdrawn?: number;
};
export type Experience = {
  id: string;
  start?: string | null;
  end?: string | null;
  clinicName: string;
  role?: string;
  isCurrent?: boolean;
  duties?: string;
};
export type Education = {
  id: string;
  start?: string | null;
  end?: string | null;
  school: string;
  major?: string;
};
export type ResumeContent = {
  name: string;
  phone: string;
  email?: string | null;
  licenceNo?: string | null;
  newGraduate: boolean;
  experiences: Experience[];
  education: Education[];
  skills: string[];
};
export type ApplicantDetail = {
  id: string;
  postingId: string;
  status: ApplicationStatus;
  history: StatusChange[];
  interviewAt: string | null;
  interviewNote: string;
  reply: SeekerReply | null;
  createdAt: string;
  updatedAt: string;
  postingTitle: string;
  name: string | null;
  occupation: Occupation | null;
  isNewGraduate: boolean;
  experienceMonths: number;
  skills: string[];
  matchedTags: string[];
  allowedStatuses: ApplicationStatus[];
  resumeSnapshot: ResumeContent | null;
};
export type StatusRequest = {
  status: ApplicationStatus;
  interviewAt?: string | null;
  interviewNote?: string;
};
export type PostingResponse = {
  jobType: JobType;
  payType: PayType;
  payMin: number;
  payMax: number;
  workDays: Weekday[];
  startTime: string;
  endTime: string;
  weeklyHours: number;
  id: string;
  clinicId: string;
  clinicName: string;
  title: string;
  region: string;
  lat: number;
  lng: number;
  tags: string[];
  benefits: string[];
  status: PostingStatus;
  postedAt: string;
  recruiterId: string | null;
  occupation: Occupation;
  address: string;
  description: string;
  minExperienceYears: number;
  monthlyPay: number;
  closesOn: string;
};
export type PostingTerms = {
  jobType: JobType;
  payType: PayType;
  payMin: number;
  payMax: number;
  workDays: Weekday[];
  startTime: string;
  endTime: string;
  weeklyHours: number;
};
export type ApplicationResponse = {
  id: string;
  postingId: string;
  status: ApplicationStatus;
  history: StatusChange[];
  interviewAt: string | null;
  interviewNote: string;
  reply: SeekerReply | null;
  createdAt: string;
  updatedAt: string;
  posting: PostingResponse;
  termsSnapshot: PostingTerms;
  canWithdraw: boolean;
  canReply: boolean;
};
export type ApplicationResponseRead = {
  id: string;
  postingId: string;
  status: ApplicationStatus;
  history: StatusChange[];
  interviewAt: string | null;
  interviewNote: string;
  reply: SeekerReply | null;
  createdAt: string;
  updatedAt: string;
  posting: PostingResponse;
  termsSnapshot: PostingTerms;
  canWithdraw: boolean;
  canReply: boolean;
  hasChangedTerms: boolean;
};
export type ApplicationRequest = {
  postingId: string;
};
export type ApplicationResponse2 = {
  id: string;
  postingId: string;
  status: ApplicationStatus;
  history: StatusChange[];
  interviewAt: string | null;
  interviewNote: string;
  reply: SeekerReply | null;
  createdAt: string;
  updatedAt: string;
  posting: PostingResponse;
  termsSnapshot: PostingTerms;
  canWithdraw: boolean;
  canReply: boolean;
};
export type PageApplicationResponse = {
  items: ApplicationResponse2[];
  nextCursor: string | null;
};
export type AppliedPostingIds = {
  postingIds: string[];
};
export type ApplicationDetail = {
  id: string;
  postingId: string;
  status: ApplicationStatus;
  history: StatusChange[];
  interviewAt: string | null;
  interviewNote: string;
  reply: SeekerReply | null;
  createdAt: string;
  updatedAt: string;
  posting: PostingResponse;
  termsSnapshot: PostingTerms;
  canWithdraw: boolean;
  canReply: boolean;
  resumeSnapshot: ResumeContent | null;
  canUpdateResume: boolean;
};
export type ApplicationDetailRead = {
  id: string;
  postingId: string;
  status: ApplicationStatus;
  history: StatusChange[];
  interviewAt: string | null;
  interviewNote: string;
  reply: SeekerReply | null;
  createdAt: string;
  updatedAt: string;
  posting: PostingResponse;
  termsSnapshot: PostingTerms;
  canWithdraw: boolean;
  canReply: boolean;
  resumeSnapshot: ResumeContent | null;
  canUpdateResume: boolean;
  hasChangedTerms: boolean;
};
export type ReplyRequest = {
  reply: SeekerReply;
  updatedAt: string;
};
export type Provider = "kakao" | "naver" | "google" | "apple";
export type LinkedIdentity = {
  provider: Provider;
  displayName: string | null;
  email: string | null;
  createdAt: string;
};
export type ProviderCredential = {
  idToken?: string | null;
  nonce?: string | null;
  refreshToken?: string | null;
  authorizationCode?: string | null;
  fullName?: string | null;
};
export type RevocationResponse = {
  needsManualAppleRevocation: boolean;
};
export type SignedInDevice = {
  id: string;
  deviceName: string;
  provider: Provider;
  lastActiveAt: string;
  isCurrent: boolean;
};
export type NonceResponse = {
  nonce: string;
};
export type Role = "seeker" | "recruiter" | "admin";
export type UserResponse = {
  id: string;
  provider: Provider;
  role: Role;
  language: "ko" | "en";
  email: string | null;
  nickname: string;
  occupation: Occupation | null;
  region: string;
  lat: number | null;
  lng: number | null;
  locationSavedAt: string | null;
  isOnboarded: boolean;
  isSuspended: boolean;
  createdAt: string;
};
export type SessionResponse = {
  token: string;
  refreshToken: string;
  expiresIn: number;
  user: UserResponse;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type SignInRequest = {
  idToken?: string | null;
  nonce?: string | null;
  refreshToken?: string | null;
  authorizationCode?: string | null;
  fullName?: string | null;
  deviceName?: string;
};
export type CharacterResponse = {
  hunger: number;
  affection: number;
  lastFedAt: string | null;
  lastPetAt: string | null;
  nextFeedAt: string | null;
  remainingPetCount: number;
};
export type ClinicStatus = "pending" | "approved" | "rejected" | "revoked";
export type ClinicResponse = {
  id: string;
  name: string;
  address: string;
  phone: string;
  region: string;
  lat: number;
  lng: number;
  businessNumber: string;
  certificateKey: string | null;
  status: ClinicStatus;
  reviewReason: string;
  submittedAt: string;
  reviewedAt: string | null;
};
export type PageClinicResponse = {
  items: ClinicResponse[];
  nextCursor: string | null;
};
export type ClinicReviewDetail = {
  id: string;
  name: string;
  address: string;
  phone: string;
  region: string;
  lat: number;
  lng: number;
  businessNumber: string;
  certificateKey: string | null;
  status: ClinicStatus;
  reviewReason: string;
  submittedAt: string;
  reviewedAt: string | null;
  duplicateStatuses: ClinicStatus[];
  allowedStatuses: ClinicStatus[];
};
export type ClinicReviewRequest = {
  status: ClinicStatus;
  reason?: string;
  submittedAt: string;
};
export type OwnClinic = {
  clinic: ClinicResponse | null;
};
export type Coordinates = {
  lat: number;
  lng: number;
};
export type ClinicRequest = {
  phone: string;
  region: string;
  address: string;
  position: Coordinates;
  name: string;
  businessNumber: string;
  certificateKey: string;
};
export type ClinicContactRequest = {
  phone: string;
  region: string;
  address: string;
  position: Coordinates;
};
export type ContentType = "post" | "comment";
export type ModeratedUser = {
  nickname: string;
  occupation: Occupation | null;
  id: string;
  suspendedAt: string | null;
};
export type ContentReportReason =
  "patient_privacy" | "abuse" | "spam" | "misinformation" | "other";
export type ContentReasonCount = {
  reason: ContentReportReason;
  count: number;
};
export type ReportedContent = {
  id: string;
  targetType: ContentType;
  postId: string;
  postTitle: string;
  body: string;
  hidden: boolean;
  author: ModeratedUser | null;
  reportCount: number;
  reasons: ContentReasonCount[];
  notes: string[];
  firstReportedAt: string;
};
export type PageReportedContent = {
  items: ReportedContent[];
  nextCursor: string | null;
};
export type ContentDecisionRequest = {
  targetType: ContentType;
  targetId: string;
  action: "uphold" | "dismiss";
};
export type PageModeratedUser = {
  items: ModeratedUser[];
  nextCursor: string | null;
};
export type ModerationAction =
  "uphold" | "dismiss" | "hide_comment" | "suspend" | "lift_suspension";
export type ModerationRecordResponse = {
  id: string;
  action: ModerationAction;
  adminNickname: string | null;
  authorNickname: string | null;
  excerpt: string | null;
  createdAt: string;
};
export type PageModerationRecordResponse = {
  items: ModerationRecordResponse[];
  nextCursor: string | null;
};
export type CommunityAuthor = {
  nickname: string;
  occupation: Occupation | null;
};
export type PostCategory = "clinical" | "claims" | "career" | "lounge";
export type PostStatus = "visible" | "under_review" | "removed";
export type PostSummary = {
  isLiked: boolean;
  likeCount: number;
  id: string;
  author: CommunityAuthor | null;
  isOwn: boolean;
  createdAt: string;
  category: PostCategory;
  title: string;
  excerpt: string;
  commentCount: number;
  status: PostStatus;
  hidden: boolean;
};
export type PagePostSummary = {
  items: PostSummary[];
  nextCursor: string | null;
};
export type BoardFeed = "latest" | "popular" | "occupation" | "mine";
export type PostDetail = {
  isLiked: boolean;
  likeCount: number;
  id: string;
  author: CommunityAuthor | null;
  isOwn: boolean;
  createdAt: string;
  category: PostCategory;
  title: string;
  excerpt: string;
  commentCount: number;
  status: PostStatus;
  hidden: boolean;
  body: string;
  editedAt: string | null;
};
export type NewPostRequest = {
  category: PostCategory;
  title: string;
  body: string;
  clientId: string;
};
export type PostContent = {
  category: PostCategory;
  title: string;
  body: string;
};
export type LikeState = {
  isLiked: boolean;
  likeCount: number;
};
export type CommentResponse = {
  id: string;
  author: CommunityAuthor | null;
  isOwn: boolean;
  createdAt: string;
  body: string;
  isByPostAuthor: boolean;
};
export type PageCommentResponse = {
  items: CommentResponse[];
  nextCursor: string | null;
};
export type CommentRequest = {
  clientId: string;
  body: string;
};
export type ContentReportRequest = {
  targetType: ContentType;
  targetId: string;
  reason: ContentReportReason;
  note?: string;
};
export type BlockedUser = {
  nickname: string;
  occupation: Occupation | null;
  id: string;
};
export type PageBlockedUser = {
  items: BlockedUser[];
  nextCursor: string | null;
};
export type ContentReference = {
  targetType: ContentType;
  targetId: string;
};
export type StudyTopic =
  | "periodontics"
  | "prevention"
  | "infection_control"
  | "radiology"
  | "claims"
  | "anatomy"
  | "materials"
  | "restorative"
  | "orthodontics"
  | "paediatrics"
  | "surgery"
  | "medicine"
  | "public_health";
export type EbookLevel = "beginner" | "intermediate" | "advanced";
export type EbookLanguage = "ko" | "en";
export type EbookStatus = "draft" | "published" | "unpublished";
export type EditableEbook = {
  id: string;
  title: string;
  author: string;
  publisher: string;
  year: number | null;
  summary: string;
  learningPoints: string[];
  url: string;
  linkHost: string;
  coverKey: string | null;
  topic: StudyTopic;
  level: EbookLevel;
  language: EbookLanguage;
  isFree: boolean;
  recommender: string;
  recommendation: string;
  isPublished: boolean;
  ratingCount: number;
  averageRating: number | null;
  skills: string[];
  keywords: string;
  status: EbookStatus;
};
export type AdminEbook = {
  ebook: EditableEbook;
  openCount: number;
  saveCount: number;
  reportCount: number;
};
export type PageAdminEbook = {
  items: AdminEbook[];
  nextCursor: string | null;
};
export type EbookRequest = {
  title: string;
  author: string;
  publisher: string;
  year?: number | null;
  summary: string;
  learningPoints?: string[];
  url: string;
  coverKey?: string | null;
  topic: StudyTopic;
  level: EbookLevel;
  language: EbookLanguage;
  isFree: boolean;
  skills?: string[];
  keywords?: string;
  recommender?: string;
  recommendation?: string;
  isPublished: boolean;
};
export type EbookStatistics = {
  publishedCount: number;
  openCount: number;
  saveCount: number;
};
export type Ebook = {
  id: string;
  title: string;
  author: string;
  publisher: string;
  year: number | null;
  summary: string;
  learningPoints: string[];
  url: string;
  linkHost: string;
  coverKey: string | null;
  topic: StudyTopic;
  level: EbookLevel;
  language: EbookLanguage;
  isFree: boolean;
  recommender: string;
  recommendation: string;
  isPublished: boolean;
  ratingCount: number;
  averageRating: number | null;
};
export type EbookCollectionResponse = {
  id: string;
  title: string;
  description: string;
  ebooks: Ebook[];
};
export type EbookCuration = {
  featuredEbook: Ebook | null;
  collections: EbookCollectionResponse[];
};
export type FeaturedEbookRequest = {
  ebookId: string | null;
};
export type EbookCollectionOrderRequest = {
  collectionIds: string[];
};
export type EbookCollectionRequest = {
  title: string;
  description?: string;
  ebookIds: string[];
};
export type ReadingStatus = "want_to_read" | "reading" | "finished";
export type ReadingListItem = {
  ebook: Ebook;
  status: ReadingStatus;
  progressPercent: number;
  rating: number | null;
  noteCount: number;
  finishedAt: string | null;
  updatedAt: string;
};
export type ReadingList = {
  items: ReadingListItem[];
};
export type ReadingStatusRequest = {
  status: ReadingStatus;
};
export type ReadingProgressRequest = {
  progressPercent: number;
};
export type EbookRatingRequest = {
  rating: number;
};
export type ReadingNoteResponse = {
  id: string;
  text: string;
  page: number | null;
  createdAt: string;
};
export type ReadingNoteList = {
  items: ReadingNoteResponse[];
};
export type ReadingNoteRequest = {
  text: string;
  page?: number | null;
};
export type MissedTopicReason = {
  kind?: "missed_topic";
  topic: StudyTopic;
  questionCount: number;
};
export type SkillGapReason = {
  kind?: "skill_gap";
  skillId: string;
  postingCount: number;
};
export type CareerStageReason = {
  kind?: "career_stage";
  occupation: Occupation;
  experienceYears: number;
};
export type EbookRecommendation = {
  ebook: Ebook;
  reason: MissedTopicReason | SkillGapReason | CareerStageReason;
};
export type EbookLibrary = {
  featuredEbook: Ebook | null;
  recommendations: EbookRecommendation[];
  collections: EbookCollectionResponse[];
  topics: StudyTopic[];
};
export type PageEbook = {
  items: Ebook[];
  nextCursor: string | null;
};
export type EbookDetail = {
  ebook: Ebook;
  relatedEbooks: Ebook[];
};
export type FeeCategory =
  | "periodontal"
  | "preventive"
  | "consultation"
  | "examination"
  | "radiograph"
  | "anaesthesia"
  | "restorative"
  | "endodontic"
  | "extraction"
  | "denture"
  | "implant"
  | "occlusion_tmj"
  | "oral_surgery"
  | "other";
export type FeeTier = "clinic" | "hospital" | "general";
export type FeeItemResponse = {
  code: string;
  tier: FeeTier;
  amountKrw: number;
  effectiveFrom: string;
  effectiveTo: string;
  id: string;
  procedureCode: string;
};
export type FeeProcedureDetail = {
  code: string;
  name: string;
  nameEn: string;
  category: FeeCategory;
  aliases: string[];
  items: FeeItemResponse[];
};
export type FeeProcedureRequest = {
  name: string;
  nameEn: string;
  category: FeeCategory;
  aliases: string[];
};
export type FeeRow = {
  code: string;
  name: string;
  nameEn?: string;
  tier: FeeTier;
  amountKrw: number;
  effectiveFrom: string;
};
export type FeeItemRequest = {
  amountKrw: number;
  effectiveFrom: string;
};
export type FeeImportChange = {
  code: string;
  name: string;
  tier: FeeTier;
  amountKrw: number;
  effectiveFrom: string;
  previousAmountKrw: number | null;
};
export type FeeProblemCode =
  | "missing_column"
  | "duplicate_column"
  | "extra_cell"
  | "unclosed_quote"
  | "missing_value"
  | "invalid_code"
  | "invalid_name"
  | "invalid_tier"
  | "tier_mismatch"
  | "invalid_amount"
  | "ambiguous_amount"
  | "invalid_date"
  | "ambiguous_date"
  | "conflicting_row";
export type FeeImportProblem = {
  rowNumber: number;
  column: string;
  value: string;
  code: FeeProblemCode;
};
export type FeeImportReport = {
  newCount: number;
  changedCount: number;
  unchangedCount: number;
  invalidCount: number;
  newRows: FeeImportChange[];
  changedRows: FeeImportChange[];
  problems: FeeImportProblem[];
};
export type BodyPreviewFeeImport = {
  file: string;
};
export type BodyApplyFeeImport = {
  file: string;
};
export type FeeRate = {
  code: string;
  tier: FeeTier;
  amountKrw: number;
  effectiveFrom: string;
  effectiveTo: string;
};
export type FeeTableProcedure = {
  code: string;
  name: string;
  nameEn: string;
  category: FeeCategory;
  aliases: string[];
  rates: FeeRate[];
};
export type FeeTable = {
  procedures: FeeTableProcedure[];
};
export type FavoriteFeeCodes = {
  procedureCodes: string[];
};
export type StickerPlacement = {
  id: string;
  offset: number;
};
export type EntryContent = {
  kind: "entry";
  date: string;
  text: string;
  mood: string;
  photoKeys: string[];
  stickers: StickerPlacement[];
  createdAt: string;
  updatedAt: string;
};
export type GoalStatus = "open" | "done";
export type DailyGoalContent = {
  title: string;
  status: GoalStatus;
  createdAt: string;
  kind: "daily";
  date: string;
};
export type ProjectCheckpoint = {
  id: string;
  title: string;
  done: boolean;
};
export type ProjectContent = {
  title: string;
  status: GoalStatus;
  createdAt: string;
  kind: "project";
  deadline: string;
  checkpoints: ProjectCheckpoint[];
  touches: string[];
};
export type JournalRecordResponse = {
  id: string;
  content: EntryContent | DailyGoalContent | ProjectContent | null;
};
export type JournalMutationResult = {
  mutationId: string;
  record?: JournalRecordResponse | null;
  error?: ErrorResponse | null;
};
export type JournalSyncResponse = {
  results: JournalMutationResult[];
  records: JournalRecordResponse[];
  revision: number;
  hasMore: boolean;
};
export type JournalMutation = {
  mutationId: string;
  recordId: string;
  previousMutationId?: string | null;
  base: {
    [key: string]: any;
  } | null;
  content: {
    [key: string]: any;
  } | null;
};
export type JournalSyncRequest = {
  sinceRevision: number;
  mutations: JournalMutation[];
};
export type MediaResponse = {
  key: string;
};
export type MediaPurpose = "resume" | "photo" | "cover" | "certificate";
export type BodyUploadMedia = {
  file: string;
  purpose: MediaPurpose;
};
export type MediaSize = "original" | "thumbnail";
export type NotificationKind =
  | "application_status"
  | "terms_changed"
  | "posting_closed"
  | "new_applicant"
  | "applicant_reminder"
  | "applicant_reply"
  | "clinic_verification"
  | "posting_removed"
  | "new_comment"
  | "post_removed"
  | "post_restored"
  | "comment_removed";
export type NotificationResponse = {
  id: string;
  kind: NotificationKind;
  targetId: string;
  parameters: {
    [key: string]: string;
  };
  isRead: boolean;
  createdAt: string;
};
export type PageNotificationResponse = {
  items: NotificationResponse[];
  nextCursor: string | null;
};
export type UnreadCount = {
  unreadCount: number;
};
export type NotificationToggles = {
  push: boolean;
  applicationUpdates: boolean;
  comments: boolean;
  email: boolean;
};
export type NotificationTogglesRequest = {
  push?: boolean | null;
  applicationUpdates?: boolean | null;
  comments?: boolean | null;
  email?: boolean | null;
};
export type EmailCodeRequest = {
  address: string;
};
export type EmailConfirmationRequest = {
  code: string;
};
export type PolicyNoteSummary = {
  id: string;
  title: string;
  effectiveFrom: string;
  isMonthOnly: boolean;
  isAnnouncedOnly: boolean;
  publishedAt: string | null;
  readingMinutes: number;
};
export type PagePolicyNoteSummary = {
  items: PolicyNoteSummary[];
  nextCursor: string | null;
};
export type PolicyNoteDetail = {
  id: string;
  title: string;
  effectiveFrom: string;
  isMonthOnly: boolean;
  isAnnouncedOnly: boolean;
  publishedAt: string | null;
  readingMinutes: number;
  body: string;
  sourceName: string;
  sourceUrl: string;
};
export type PolicyNoteRequest = {
  title: string;
  body: string;
  effectiveFrom: string;
  isMonthOnly?: boolean;
  isAnnouncedOnly?: boolean;
  sourceName: string;
  sourceUrl?: string;
  isPublished: boolean;
};
export type PostingReportReason =
  "false_terms" | "discrimination" | "already_filled" | "scam" | "other";
export type ClinicPosting = {
  jobType: JobType;
  payType: PayType;
  payMin: number;
  payMax: number;
  workDays: Weekday[];
  startTime: string;
  endTime: string;
  weeklyHours: number;
  id: string;
  clinicId: string;
  clinicName: string;
  title: string;
  region: string;
  lat: number;
  lng: number;
  tags: string[];
  benefits: string[];
  status: PostingStatus;
  postedAt: string;
  recruiterId: string | null;
  occupation: Occupation;
  address: string;
  description: string;
  minExperienceYears: number;
  monthlyPay: number;
  closesOn: string;
  closedAt: string | null;
  applicantCounts: StatusCounts;
  waitingCount: number;
  removalReason: PostingReportReason | null;
};
export type PageClinicPosting = {
  items: ClinicPosting[];
  nextCursor: string | null;
};
export type NewPostingRequest = {
  title: string;
  occupation: Occupation;
  jobType: JobType;
  minExperienceYears?: number;
  workDays: Weekday[];
  startTime: string;
  endTime: string;
  weeklyHours: number;
  payType: PayType;
  payMin: number;
  payMax: number;
  description: string;
  tags?: string[];
  benefits?: string[];
  closesOn?: string;
  idempotencyKey: string;
};
export type PostingRequest = {
  title: string;
  occupation: Occupation;
  jobType: JobType;
  minExperienceYears?: number;
  workDays: Weekday[];
  startTime: string;
  endTime: string;
  weeklyHours: number;
  payType: PayType;
  payMin: number;
  payMax: number;
  description: string;
  tags?: string[];
  benefits?: string[];
  closesOn?: string;
};
export type ClosePostingRequest = {
  rejectsWaitingApplicants?: boolean;
};
export type PostingReportRequest = {
  reason: PostingReportReason;
  details?: string;
};
export type PostingSummary = {
  id: string;
  clinicId: string;
  clinicName: string;
  title: string;
  jobType: JobType;
  payType: PayType;
  payMin: number;
  payMax: number;
  region: string;
  lat: number;
  lng: number;
  tags: string[];
  benefits: string[];
  status: PostingStatus;
  postedAt: string;
};
export type PostingReportResponse = {
  id: string;
  posting: PostingSummary;
  reason: PostingReportReason;
  details: string;
  createdAt: string;
};
export type PagePostingReportResponse = {
  items: PostingReportResponse[];
  nextCursor: string | null;
};
export type SharedPosting = {
  jobType: JobType;
  payType: PayType;
  payMin: number;
  payMax: number;
  workDays: Weekday[];
  startTime: string;
  endTime: string;
  weeklyHours: number;
  id: string;
  clinicId: string;
  clinicName: string;
  title: string;
  region: string;
  lat: number;
  lng: number;
  tags: string[];
  benefits: string[];
  status: PostingStatus;
  postedAt: string;
  recruiterId: string | null;
  occupation: Occupation;
  address: string;
  description: string;
  minExperienceYears: number;
  monthlyPay: number;
  closesOn: string;
  isClinicVerified: boolean;
  isOwn: boolean;
};
export type AdminQuestion = {
  id: string;
  text: string;
  topic: StudyTopic;
  options: string[];
  answerIndex: number;
  explanation: string;
  isPublished: boolean;
  answerCount: number;
  lastQuizDate: string | null;
};
export type PageAdminQuestion = {
  items: AdminQuestion[];
  nextCursor: string | null;
};
export type QuestionRequest = {
  text: string;
  options: string[];
  answerIndex: number;
  explanation: string;
  topic: StudyTopic;
  isPublished: boolean;
};
export type QuestionSummary = {
  id: string;
  text: string;
  topic: StudyTopic;
};
export type QuizScheduleDay = {
  date: string;
  questions: QuestionSummary[];
  isLocked: boolean;
};
export type QuizSchedule = {
  days: QuizScheduleDay[];
  publishedCount: number;
  unusedCount: number;
  stockDayCount: number;
};
export type QuizScheduleRequest = {
  questionIds: string[];
};
export type AnswerResult = {
  selectedIndex: number;
  answerIndex: number;
  isCorrect: boolean;
  explanation: string;
};
export type LearnerQuestion = {
  id: string;
  text: string;
  topic: StudyTopic;
  options: string[];
  result: AnswerResult | null;
};
export type QuizAttempt = {
  answers: number[];
  score: number;
  takenAt: string;
};
export type QuizResponse = {
  id: string;
  questions: LearnerQuestion[];
  attempt: QuizAttempt | null;
};
export type QuizStreak = {
  dayCount: number;
  weekDates: string[];
};
export type DailyQuiz = {
  date: string;
  quiz: QuizResponse | null;
  streak: QuizStreak;
  missedCount: number;
};
export type QuizAnswerRequest = {
  questionId: string;
  selectedIndex: number;
};
export type MissedQuestion = {
  id: string;
  text: string;
  topic: StudyTopic;
  options: string[];
  result: AnswerResult | null;
  date: string;
};
export type PageMissedQuestion = {
  items: MissedQuestion[];
  nextCursor: string | null;
};
export type Region = {
  code: string;
  provinceCode: string;
  level: "province" | "district";
  nameKo: string;
  nameEn: string;
  lat: number;
  lng: number;
  aliases: string[];
};
export type ParseSource = "pdf" | "text";
export type ParseJobStatus = "queued" | "running" | "done" | "failed";
export type ParsedExperience = {
  clinicName?: string | null;
  role?: string | null;
  start?: string | null;
  end?: string | null;
  isCurrent?: boolean;
  duties?: string | null;
  excerpt?: string;
};
export type ParsedEducation = {
  school?: string | null;
  major?: string | null;
  start?: string | null;
  end?: string | null;
  excerpt?: string;
};
export type ParsedResume = {
  name?: string | null;
  phone?: string | null;
  email?: string | null;
  licenceNo?: string | null;
  newGraduate?: boolean;
  experiences?: ParsedExperience[];
  education?: ParsedEducation[];
  skills?: string[];
  excerpts?: {
    [key: string]: string;
  };
};
export type ParseFailure =
  | "unreadable"
  | "too_many_pages"
  | "no_resume_content"
  | "parse_timeout"
  | "parse_unavailable";
export type ParseJobResponse = {
  id: string;
  userId: string;
  source: ParseSource;
  fileKey: string | null;
  status: ParseJobStatus;
  result: ParsedResume | null;
  error: ParseFailure | null;
};
export type ParseJobRequest = {
  fileKey?: string | null;
  text?: string | null;
};
export type ResumeResponse = {
  name: string;
  phone: string;
  email?: string | null;
  licenceNo?: string | null;
  newGraduate: boolean;
  experiences: Experience[];
  education: Education[];
  skills: string[];
  autoFilled: string[];
  id: string;
  userId: string;
  complete: boolean;
  missingRequirements: ResumeRequirement[];
  updatedAt: string;
};
export type ResumeRequest = {
  name: string;
  phone: string;
  email?: string | null;
  licenceNo?: string | null;
  newGraduate: boolean;
  experiences: Experience[];
  education: Education[];
  skills: string[];
  autoFilled: string[];
};
export type ExperienceLength = {
  monthCount: number;
};
export type ReviewQueueSizes = {
  clinics: number;
  postingReports: number;
  communityReports: number;
  brokenLinks: number;
};
export type Skill = {
  id: string;
  kind: "clinical" | "desk" | "software" | "certificate" | "benefit";
  nameKo: string;
  nameEn: string;
  shortNameKo: string;
  shortNameEn: string;
  aliases: string[];
  bitIndex?: number | null;
};
export type DeletionStatus = {
  isDeleted: boolean;
};
export type ProfileRequest = {
  nickname?: string | null;
  occupation?: Occupation | null;
  region?: string | null;
  language?: ("ko" | "en") | null;
};
export type OnboardingRequest = {
  role: "seeker" | "recruiter";
  occupation: Occupation;
  region: string;
  language: "ko" | "en";
  acceptsTerms: true;
  location?: Coordinates | null;
};
