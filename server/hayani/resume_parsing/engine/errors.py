class ResumeParsingError(Exception):
    """Input from which no résumé can be produced."""

    code: str


class UnreadablePdfError(ResumeParsingError):
    """The PDF is password-protected, image-only, truncated or has unmapped glyphs."""

    code = "unreadable"


class TooManyPagesError(ResumeParsingError):
    code = "too_many_pages"


class NoResumeContentError(ResumeParsingError):
    """The text is readable but is not a résumé."""

    code = "no_resume_content"
