from pydantic import Field

from hayani.core.errors import ErrorResponse
from hayani.core.orm import JsonObject
from hayani.core.schemas import ApiModel, ClientId, RequestModel
from hayani.journal.content import RecordContent

MAX_MUTATION_COUNT = 200
MAX_REVISION = 2**53 - 1


class JournalMutation(RequestModel):
    """Changes a record from base to content. base=null creates it and content=null deletes it.

    Both have the shape of JournalRecordResponse.content. They are validated per mutation, so that
    an invalid one does not fail the request.
    """

    mutation_id: ClientId
    record_id: ClientId
    # The mutation that produced base, if the device had not yet seen it acknowledged.
    previous_mutation_id: ClientId | None = None
    base: JsonObject | None
    content: JsonObject | None


class JournalSyncRequest(RequestModel):
    since_revision: int = Field(ge=0, le=MAX_REVISION)
    mutations: list[JournalMutation] = Field(max_length=MAX_MUTATION_COUNT)


class JournalRecordResponse(ApiModel):
    id: str
    # None if the record is deleted.
    content: RecordContent | None


class JournalMutationResult(ApiModel):
    """Has the current state of the record that received the mutation, or else an error."""

    mutation_id: str
    record: JournalRecordResponse | None = None
    error: ErrorResponse | None = None


class JournalSyncResponse(ApiModel):
    results: list[JournalMutationResult]
    # The records that changed after since_revision, up to and including revision.
    records: list[JournalRecordResponse]
    revision: int
    has_more: bool
