"""Application statuses and the transitions between them."""

from enum import StrEnum, auto


class ApplicationStatus(StrEnum):
    SUBMITTED = auto()
    VIEWED = auto()
    INTERVIEW = auto()
    OFFERED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()


class SeekerReply(StrEnum):
    """The seeker's answer to an interview invitation or an offer."""

    ACCEPTED = auto()
    DECLINED = auto()


WITHDRAWABLE_STATUSES = (ApplicationStatus.SUBMITTED, ApplicationStatus.VIEWED)
REPLYABLE_STATUSES = (ApplicationStatus.INTERVIEW, ApplicationStatus.OFFERED)
# The applicant has no result yet.
WAITING_STATUSES = (*WITHDRAWABLE_STATUSES, ApplicationStatus.INTERVIEW)

DECISIONS = [ApplicationStatus.INTERVIEW, ApplicationStatus.OFFERED, ApplicationStatus.REJECTED]

# Opening the résumé sets viewed. interview to interview reschedules.
RECRUITER_TRANSITIONS: dict[ApplicationStatus, list[ApplicationStatus]] = {
    ApplicationStatus.SUBMITTED: DECISIONS,
    ApplicationStatus.VIEWED: DECISIONS,
    ApplicationStatus.INTERVIEW: DECISIONS,
    ApplicationStatus.OFFERED: [ApplicationStatus.REJECTED],
    ApplicationStatus.REJECTED: [],
    ApplicationStatus.WITHDRAWN: [],
}
