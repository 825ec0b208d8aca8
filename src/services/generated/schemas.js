// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const ENUMS = {
    "ApplicationStatus": [
        "submitted",
        "viewed",
        "interview",
        "offered",
        "rejected",
        "withdrawn"
    ],
    "BoardFeed": [
        "latest",
        "popular",
        "occupation",
        "mine"
    ],
    "ClinicStatus": [
        "pending",
        "approved",
        "rejected",
        "revoked"
    ],
    "ContentReportReason": [
        "patient_privacy",
        "abuse",
        "spam",
        "misinformation",
        "other"
    ],
    "ContentType": [
        "post",
        "comment"
    ],
    "EbookLanguage": [
        "ko",
        "en"
    ],
    "EbookLevel": [
        "beginner",
        "intermediate",
        "advanced"
    ],
    "EbookStatus": [
        "draft",
        "published",
        "unpublished"
    ],
    "FeeCategory": [
        "periodontal",
        "preventive",
        "consultation",
        "examination",
        "radiograph",
        "anaesthesia",
        "restorative",
        "endodontic",
        "extraction",
        "denture",
        "implant",
        "occlusion_tmj",
        "oral_surgery",
        "other"
    ],
    "FeeProblemCode": [
        "missing_column",
        "duplicate_column",
        "extra_cell",
        "unclosed_quote",
        "missing_value",
        "invalid_code",
        "invalid_name",
        "invalid_tier",
        "tier_mismatch",
        "invalid_amount",
        "ambiguous_amount",
        "invalid_date",
        "ambiguous_date",
        "conflicting_row"
    ],
    "FeeTier": [
        "clinic",
        "hospital",
        "general"
    ],
    "GoalStatus": [
        "open",
        "done"
    ],
    "JobType": [
        "fulltime",
        "parttime",
        "temp"
    ],
    "MediaPurpose": [
        "resume",
        "photo",
        "cover",
        "certificate"
    ],
    "MediaSize": [
        "original",
        "thumbnail"
    ],
    "ModerationAction": [
        "uphold",
        "dismiss",
        "hide_comment",
        "suspend",
        "lift_suspension"
    ],
    "NotificationKind": [
        "application_status",
        "terms_changed",
        "posting_closed",
        "new_applicant",
        "applicant_reminder",
        "applicant_reply",
        "clinic_verification",
        "posting_removed",
        "new_comment",
        "post_removed",
        "post_restored",
        "comment_removed"
    ],
    "Occupation": [
        "hygienist",
        "assistant",
        "coordinator",
        "technician",
        "student"
    ],
    "ParseFailure": [
        "unreadable",
        "too_many_pages",
        "no_resume_content",
        "parse_timeout",
        "parse_unavailable"
    ],
    "ParseJobStatus": [
        "queued",
        "running",
        "done",
        "failed"
    ],
    "ParseSource": [
        "pdf",
        "text"
    ],
    "PayType": [
        "monthly",
        "hourly",
        "annual"
    ],
    "PostCategory": [
        "clinical",
        "claims",
        "career",
        "lounge"
    ],
    "PostStatus": [
        "visible",
        "under_review",
        "removed"
    ],
    "PostingReportReason": [
        "false_terms",
        "discrimination",
        "already_filled",
        "scam",
        "other"
    ],
    "PostingStatus": [
        "open",
        "closed"
    ],
    "Provider": [
        "kakao",
        "naver",
        "google",
        "apple"
    ],
    "ReadingStatus": [
        "want_to_read",
        "reading",
        "finished"
    ],
    "ResumeRequirement": [
        "name",
        "phone",
        "experience",
        "review"
    ],
    "Role": [
        "seeker",
        "recruiter",
        "admin"
    ],
    "SeekerReply": [
        "accepted",
        "declined"
    ],
    "StudyTopic": [
        "periodontics",
        "prevention",
        "infection_control",
        "radiology",
        "claims",
        "anatomy",
        "materials",
        "restorative",
        "orthodontics",
        "paediatrics",
        "surgery",
        "medicine",
        "public_health"
    ],
    "Weekday": [
        "mon",
        "tue",
        "wed",
        "thu",
        "fri",
        "sat",
        "sun"
    ]
};
export const CONSTRAINTS = {
    "ClinicContactRequest": {
        "phone": {
            "maxLength": 30,
            "minLength": 1,
            "pattern": "^\\+?\\(?([0-9][-. ()]{0,3}){7,14}[0-9]$"
        },
        "address": {
            "maxLength": 200,
            "minLength": 1
        }
    },
    "ClinicRequest": {
        "phone": {
            "maxLength": 30,
            "minLength": 1,
            "pattern": "^\\+?\\(?([0-9][-. ()]{0,3}){7,14}[0-9]$"
        },
        "address": {
            "maxLength": 200,
            "minLength": 1
        },
        "name": {
            "maxLength": 60,
            "minLength": 1
        },
        "businessNumber": {
            "pattern": "^[0-9]{3}-?[0-9]{2}-?[0-9]{5}$"
        }
    },
    "ClinicReviewRequest": {
        "reason": {
            "maxLength": 500
        }
    },
    "CommentRequest": {
        "clientId": {
            "maxLength": 64,
            "minLength": 1
        },
        "body": {
            "maxLength": 1000,
            "minLength": 1
        }
    },
    "ContentReportRequest": {
        "note": {
            "maxLength": 300
        }
    },
    "Coordinates": {
        "lat": {
            "maximum": 90,
            "minimum": -90
        },
        "lng": {
            "maximum": 180,
            "minimum": -180
        }
    },
    "DailyGoalContent": {
        "title": {
            "maxLength": 200,
            "minLength": 1
        }
    },
    "EbookCollectionOrderRequest": {
        "collectionIds": {
            "maxItems": 100
        }
    },
    "EbookCollectionRequest": {
        "title": {
            "maxLength": 60,
            "minLength": 1
        },
        "description": {
            "maxLength": 200
        },
        "ebookIds": {
            "maxItems": 50,
            "minItems": 1
        }
    },
    "EbookRatingRequest": {
        "rating": {
            "maximum": 5,
            "minimum": 1
        }
    },
    "EbookRequest": {
        "title": {
            "maxLength": 200,
            "minLength": 1
        },
        "author": {
            "maxLength": 150,
            "minLength": 1
        },
        "publisher": {
            "maxLength": 100,
            "minLength": 1
        },
        "year": {
            "maximum": 2100,
            "minimum": 1900
        },
        "summary": {
            "maxLength": 600,
            "minLength": 1
        },
        "learningPoints": {
            "maxItems": 5
        },
        "url": {
            "maxLength": 2000,
            "minLength": 1,
            "pattern": "^https?://\\S+$"
        },
        "skills": {
            "maxItems": 5
        },
        "keywords": {
            "maxLength": 200
        },
        "recommender": {
            "maxLength": 80
        },
        "recommendation": {
            "maxLength": 400
        }
    },
    "Education": {
        "id": {
            "pattern": "^[A-Za-z0-9_-]{1,40}$"
        },
        "start": {
            "pattern": "^(19|20)[0-9]{2}(-(0[1-9]|1[0-2]))?$"
        },
        "end": {
            "pattern": "^(19|20)[0-9]{2}(-(0[1-9]|1[0-2]))?$"
        },
        "school": {
            "maxLength": 100,
            "minLength": 1
        },
        "major": {
            "maxLength": 100
        }
    },
    "EmailCodeRequest": {
        "address": {
            "maxLength": 254,
            "minLength": 1
        }
    },
    "EmailConfirmationRequest": {
        "code": {
            "minLength": 1,
            "pattern": "^[0-9]{6}$"
        }
    },
    "EntryContent": {
        "text": {
            "maxLength": 4000
        },
        "mood": {
            "maxLength": 16,
            "minLength": 1
        },
        "photoKeys": {
            "maxItems": 4
        },
        "stickers": {
            "maxItems": 20
        }
    },
    "Experience": {
        "id": {
            "pattern": "^[A-Za-z0-9_-]{1,40}$"
        },
        "start": {
            "pattern": "^(19|20)[0-9]{2}(-(0[1-9]|1[0-2]))?$"
        },
        "end": {
            "pattern": "^(19|20)[0-9]{2}(-(0[1-9]|1[0-2]))?$"
        },
        "clinicName": {
            "maxLength": 100,
            "minLength": 1
        },
        "role": {
            "maxLength": 100
        },
        "duties": {
            "maxLength": 2000
        }
    },
    "FeeItemRequest": {
        "amountKrw": {
            "maximum": 100000000,
            "minimum": 1
        }
    },
    "FeeProcedureRequest": {
        "name": {
            "maxLength": 300,
            "minLength": 1
        },
        "nameEn": {
            "maxLength": 300
        },
        "aliases": {
            "maxItems": 20
        }
    },
    "FeeRow": {
        "code": {
            "minLength": 1,
            "pattern": "^[A-Za-z][A-Za-z0-9]{4,8}$"
        },
        "name": {
            "maxLength": 300,
            "minLength": 1
        },
        "nameEn": {
            "maxLength": 300
        },
        "amountKrw": {
            "maximum": 100000000,
            "minimum": 1
        }
    },
    "JournalMutation": {
        "mutationId": {
            "pattern": "^[A-Za-z0-9_-]{1,40}$"
        },
        "recordId": {
            "pattern": "^[A-Za-z0-9_-]{1,40}$"
        },
        "previousMutationId": {
            "pattern": "^[A-Za-z0-9_-]{1,40}$"
        }
    },
    "JournalSyncRequest": {
        "sinceRevision": {
            "maximum": 9007199254740991,
            "minimum": 0
        },
        "mutations": {
            "maxItems": 200
        }
    },
    "NewPostRequest": {
        "title": {
            "maxLength": 100,
            "minLength": 1
        },
        "body": {
            "maxLength": 5000,
            "minLength": 1
        },
        "clientId": {
            "maxLength": 64,
            "minLength": 1
        }
    },
    "NewPostingRequest": {
        "title": {
            "maxLength": 80,
            "minLength": 1
        },
        "minExperienceYears": {
            "maximum": 30,
            "minimum": 0
        },
        "workDays": {
            "maxItems": 7,
            "minItems": 1
        },
        "weeklyHours": {
            "maximum": 68,
            "minimum": 1
        },
        "description": {
            "maxLength": 3000,
            "minLength": 1
        },
        "tags": {
            "maxItems": 10
        },
        "benefits": {
            "maxItems": 20
        },
        "idempotencyKey": {
            "maxLength": 64,
            "minLength": 1
        }
    },
    "ParseJobRequest": {
        "text": {
            "maxLength": 10000,
            "minLength": 1
        }
    },
    "PolicyNoteRequest": {
        "title": {
            "maxLength": 100,
            "minLength": 1
        },
        "body": {
            "maxLength": 20000,
            "minLength": 1
        },
        "sourceName": {
            "maxLength": 100,
            "minLength": 1
        },
        "sourceUrl": {
            "maxLength": 1000,
            "pattern": "^(https?://[^\\s/]+\\S*)?$"
        }
    },
    "PostContent": {
        "title": {
            "maxLength": 100,
            "minLength": 1
        },
        "body": {
            "maxLength": 5000,
            "minLength": 1
        }
    },
    "PostingReportRequest": {
        "details": {
            "maxLength": 500
        }
    },
    "PostingRequest": {
        "title": {
            "maxLength": 80,
            "minLength": 1
        },
        "minExperienceYears": {
            "maximum": 30,
            "minimum": 0
        },
        "workDays": {
            "maxItems": 7,
            "minItems": 1
        },
        "weeklyHours": {
            "maximum": 68,
            "minimum": 1
        },
        "description": {
            "maxLength": 3000,
            "minLength": 1
        },
        "tags": {
            "maxItems": 10
        },
        "benefits": {
            "maxItems": 20
        }
    },
    "ProfileRequest": {
        "nickname": {
            "maxLength": 20,
            "minLength": 2
        }
    },
    "ProjectCheckpoint": {
        "id": {
            "pattern": "^[A-Za-z0-9_-]{1,40}$"
        },
        "title": {
            "maxLength": 200,
            "minLength": 1
        }
    },
    "ProjectContent": {
        "title": {
            "maxLength": 200,
            "minLength": 1
        },
        "checkpoints": {
            "maxItems": 50
        },
        "touches": {
            "maxItems": 3660
        }
    },
    "ProviderCredential": {
        "idToken": {
            "maxLength": 8192,
            "minLength": 1
        },
        "nonce": {
            "maxLength": 8192,
            "minLength": 1
        },
        "refreshToken": {
            "maxLength": 8192,
            "minLength": 1
        },
        "authorizationCode": {
            "maxLength": 8192,
            "minLength": 1
        },
        "fullName": {
            "maxLength": 200
        }
    },
    "QuestionRequest": {
        "text": {
            "maxLength": 300,
            "minLength": 1
        },
        "options": {
            "maxItems": 4,
            "minItems": 4
        },
        "answerIndex": {
            "maximum": 3,
            "minimum": 0
        },
        "explanation": {
            "maxLength": 600,
            "minLength": 1
        }
    },
    "QuizAnswerRequest": {
        "selectedIndex": {
            "maximum": 3,
            "minimum": 0
        }
    },
    "QuizScheduleRequest": {
        "questionIds": {
            "maxItems": 5,
            "minItems": 5
        }
    },
    "ReadingNoteRequest": {
        "text": {
            "maxLength": 1000,
            "minLength": 1
        },
        "page": {
            "maximum": 9999,
            "minimum": 1
        }
    },
    "ReadingProgressRequest": {
        "progressPercent": {
            "maximum": 100,
            "minimum": 0
        }
    },
    "RefreshRequest": {
        "refreshToken": {
            "maxLength": 8192,
            "minLength": 1
        }
    },
    "ResumeContent": {
        "name": {
            "maxLength": 50
        },
        "phone": {
            "maxLength": 30,
            "pattern": "^$|^\\+?\\(?([0-9][-. ()]{0,3}){7,14}[0-9]$"
        },
        "licenceNo": {
            "maxLength": 30
        },
        "experiences": {
            "maxItems": 30
        },
        "education": {
            "maxItems": 10
        },
        "skills": {
            "maxItems": 100
        }
    },
    "ResumeRequest": {
        "name": {
            "maxLength": 50
        },
        "phone": {
            "maxLength": 30,
            "pattern": "^$|^\\+?\\(?([0-9][-. ()]{0,3}){7,14}[0-9]$"
        },
        "licenceNo": {
            "maxLength": 30
        },
        "experiences": {
            "maxItems": 30
        },
        "education": {
            "maxItems": 10
        },
        "skills": {
            "maxItems": 100
        },
        "autoFilled": {
            "maxItems": 60
        }
    },
    "ResumeResponse": {
        "name": {
            "maxLength": 50
        },
        "phone": {
            "maxLength": 30,
            "pattern": "^$|^\\+?\\(?([0-9][-. ()]{0,3}){7,14}[0-9]$"
        },
        "licenceNo": {
            "maxLength": 30
        },
        "experiences": {
            "maxItems": 30
        },
        "education": {
            "maxItems": 10
        },
        "skills": {
            "maxItems": 100
        },
        "autoFilled": {
            "maxItems": 60
        }
    },
    "SignInRequest": {
        "idToken": {
            "maxLength": 8192,
            "minLength": 1
        },
        "nonce": {
            "maxLength": 8192,
            "minLength": 1
        },
        "refreshToken": {
            "maxLength": 8192,
            "minLength": 1
        },
        "authorizationCode": {
            "maxLength": 8192,
            "minLength": 1
        },
        "fullName": {
            "maxLength": 200
        },
        "deviceName": {
            "maxLength": 100
        }
    },
    "StatusRequest": {
        "interviewNote": {
            "maxLength": 500
        }
    },
    "StickerPlacement": {
        "id": {
            "pattern": "^[A-Za-z0-9_-]{1,40}$"
        },
        "offset": {
            "minimum": 0
        }
    }
};
