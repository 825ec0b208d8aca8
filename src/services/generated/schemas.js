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
    "Occupation": [
        "hygienist",
        "assistant",
        "coordinator",
        "technician",
        "student"
    ],
    "PayType": [
        "monthly",
        "hourly",
        "annual"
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
    "GoogleSignInRequest": {
        "deviceName": {
            "maxLength": 100
        },
        "idToken": {
            "maxLength": 8192,
            "minLength": 1
        }
    },
    "ProfileRequest": {
        "nickname": {
            "maxLength": 20,
            "minLength": 2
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
    "StatusRequest": {
        "interviewNote": {
            "maxLength": 500
        }
    }
};
