"""Three-way merge of an uploaded change (base to incoming) into the stored content (current)."""

from typing import TypeVar

from hayani.journal.content import (
    MAX_CHECKPOINT_COUNT,
    MAX_TOUCH_COUNT,
    DailyGoalContent,
    EntryContent,
    GoalContent,
    ProjectCheckpoint,
    ProjectContent,
    RecordContent,
)

ValueT = TypeVar("ValueT")
GoalT = TypeVar("GoalT", bound=GoalContent)


class MergeConflictError(Exception):
    """One record cannot hold both changes, so incoming must become a separate record."""


def merge_value(base: ValueT, incoming: ValueT, current: ValueT) -> ValueT:
    if incoming == base:
        return current
    if current in (base, incoming):
        return incoming
    raise MergeConflictError


def merge_deletion(base: object, remaining: ValueT) -> ValueT | None:
    """Resolve a value that one side lacks. A deletion applies only to an unchanged value."""
    return None if remaining == base else remaining


def merge_entry(base: EntryContent, incoming: EntryContent, current: EntryContent) -> EntryContent:
    merged = current.model_copy()
    # Sticker offsets refer to the text, so the two merge as one value.
    merged.text, merged.stickers = merge_value(
        (base.text, base.stickers),
        (incoming.text, incoming.stickers),
        (current.text, current.stickers),
    )
    merged.mood = merge_value(base.mood, incoming.mood, current.mood)
    merged.photo_keys = merge_value(base.photo_keys, incoming.photo_keys, current.photo_keys)
    merged.updated_at = incoming.updated_at
    return merged


def merge_goal(base: GoalT, incoming: GoalT, current: GoalT) -> GoalT:
    merged = current.model_copy()
    merged.title = merge_value(base.title, incoming.title, current.title)
    merged.status = merge_value(base.status, incoming.status, current.status)
    return merged


def merge_checkpoint(
    base: ProjectCheckpoint | None,
    incoming: ProjectCheckpoint | None,
    current: ProjectCheckpoint | None,
) -> ProjectCheckpoint | None:
    if incoming is None or current is None:
        return merge_deletion(base, incoming or current)
    base = base or current
    return ProjectCheckpoint(
        id=current.id,
        title=merge_value(base.title, incoming.title, current.title),
        done=merge_value(base.done, incoming.done, current.done),
    )


def merge_checkpoints(
    base: ProjectContent, incoming: ProjectContent, current: ProjectContent
) -> list[ProjectCheckpoint]:
    base_by_id, incoming_by_id, current_by_id = (
        {checkpoint.id: checkpoint for checkpoint in project.checkpoints}
        for project in (base, incoming, current)
    )
    checkpoints = (
        merge_checkpoint(base_by_id.get(key), incoming_by_id.get(key), current_by_id.get(key))
        for key in current_by_id | incoming_by_id
    )
    return [checkpoint for checkpoint in checkpoints if checkpoint]


def merge_project(
    base: ProjectContent, incoming: ProjectContent, current: ProjectContent
) -> ProjectContent:
    merged = merge_goal(base, incoming, current)
    merged.checkpoints = merge_checkpoints(base, incoming, current)
    merged.touches = sorted({*incoming.touches, *current.touches})
    if incoming.deadline != base.deadline:
        merged.deadline = incoming.deadline
    if len(merged.checkpoints) > MAX_CHECKPOINT_COUNT or len(merged.touches) > MAX_TOUCH_COUNT:
        raise MergeConflictError
    return merged


def merge_content(
    base: RecordContent | None, incoming: RecordContent | None, current: RecordContent | None
) -> RecordContent | None:
    """Return the content to store, or None for a tombstone. Raises MergeConflictError."""
    if current in (base, incoming):
        return incoming
    if incoming is None or current is None:
        return merge_deletion(base, incoming or current)
    match base, incoming, current:
        case EntryContent(), EntryContent(), EntryContent():
            return merge_entry(base, incoming, current)
        case DailyGoalContent(), DailyGoalContent(), DailyGoalContent():
            return merge_goal(base, incoming, current)
        case ProjectContent(), ProjectContent(), ProjectContent():
            return merge_project(base, incoming, current)
    raise MergeConflictError
