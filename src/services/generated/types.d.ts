// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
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
export type RefreshSessionApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type RefreshSessionApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignInWithGoogleApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type SignInWithGoogleApiArg = {
  googleSignInRequest: GoogleSignInRequest;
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
export type GetRegionsApiResponse = /** status 200 Successful Response */ {
  [key: string]: Region;
};
export type GetRegionsApiArg = void;
export type GetResumeApiResponse =
  /** status 200 Successful Response */ ResumeResponse;
export type GetResumeApiArg = void;
export type SaveResumeApiResponse =
  /** status 200 Successful Response */ ResumeResponse;
export type SaveResumeApiArg = {
  resumeRequest: ResumeRequest;
};
export type GetSkillsApiResponse = /** status 200 Successful Response */ {
  [key: string]: Skill;
};
export type GetSkillsApiArg = void;
export type GetCurrentUserApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type GetCurrentUserApiArg = void;
export type UpdateProfileApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type UpdateProfileApiArg = {
  profileRequest: ProfileRequest;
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
  matchedTags: string[];
  allowedStatuses: ApplicationStatus[];
};
export type PageApplicant = {
  items: Applicant[];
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
  matchedTags: string[];
  allowedStatuses: ApplicationStatus[];
  resumeSnapshot: ResumeContent | null;
};
export type StatusRequest = {
  status: ApplicationStatus;
  interviewAt?: string | null;
  interviewNote?: string;
};
export type JobType = "fulltime" | "parttime" | "temp";
export type PayType = "monthly" | "hourly" | "annual";
export type Weekday = "mon" | "tue" | "wed" | "thu" | "fri" | "sat" | "sun";
export type PostingStatus = "open" | "closed";
export type Occupation =
  "hygienist" | "assistant" | "coordinator" | "technician" | "student";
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
export type GoogleSignInRequest = {
  deviceName?: string;
  idToken: string;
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
export type NearbyPostings = {
  items: ScoredPosting[];
  isTruncated: boolean;
};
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
export type ProfileRequest = {
  nickname?: string | null;
  occupation?: Occupation | null;
  region?: string | null;
  language?: ("ko" | "en") | null;
};
export type Coordinates = {
  lat: number;
  lng: number;
};
export type OnboardingRequest = {
  role: "seeker" | "recruiter";
  occupation: Occupation;
  region: string;
  language: "ko" | "en";
  acceptsTerms: true;
  location?: Coordinates | null;
};
