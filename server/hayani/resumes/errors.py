from hayani.core.errors import InvalidInputError, PayloadTooLargeError


class UnsupportedCharactersError(InvalidInputError):
    code = "unsupported_characters"


class ResumeTooLongError(PayloadTooLargeError):
    code = "resume_too_long"
