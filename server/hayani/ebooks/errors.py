from hayani.core.errors import ConflictError


class ReadingListFullError(ConflictError):
    code = "reading_list_full"


class ReadingNoteLimitError(ConflictError):
    code = "reading_note_limit"


class EbookNotFinishedError(ConflictError):
    code = "ebook_not_finished"


class EbookNotDraftError(ConflictError):
    code = "ebook_not_draft"


class EbookDeletedError(ConflictError):
    code = "ebook_deleted"


class CollectionLimitError(ConflictError):
    code = "ebook_collection_limit"


class CollectionsChangedError(ConflictError):
    code = "ebook_collections_changed"
