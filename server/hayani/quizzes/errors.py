from hayani.core.errors import ConflictError


class QuizExpiredError(ConflictError):
    code = "quiz_expired"


class AlreadyAnsweredError(ConflictError):
    code = "question_already_answered"


class QuizLockedError(ConflictError):
    code = "quiz_locked"


class QuestionFrozenError(ConflictError):
    code = "question_frozen"


class QuestionInUseError(ConflictError):
    code = "question_in_use"


class QuestionScheduledError(ConflictError):
    code = "question_scheduled"


class QuestionUnavailableError(ConflictError):
    code = "question_unavailable"
