import pytest

from tests.support.journal import (
    build_entry,
    build_mutation,
    build_project,
    list_contents,
    list_texts,
)

ORIGINAL = build_entry()
FIRST_EDIT = build_entry(text="first")
SECOND_EDIT = build_entry(text="second")


def build_checkpoint(checkpoint_id, **overrides):
    return {"id": checkpoint_id, "title": checkpoint_id, "done": False} | overrides


@pytest.fixture
def sync_concurrent_edits(sync_journal):
    """Create base, then upload two changes that were both made to base."""

    def send_edits(base, first, second):
        return sync_journal(
            build_mutation(None, base),
            build_mutation(base, first),
            build_mutation(base, second, mutationId="second-edit"),
        )

    return send_edits


async def test_later_conflicting_edit_becomes_a_separate_entry(sync_concurrent_edits):
    response = await sync_concurrent_edits(ORIGINAL, FIRST_EDIT, SECOND_EDIT)

    assert response["records"] == [
        {"id": "record", "content": FIRST_EDIT},
        {"id": "second-edit", "content": SECOND_EDIT},
    ]


async def test_next_edit_follows_its_predecessor_to_the_copy(sync_journal, sync_concurrent_edits):
    await sync_concurrent_edits(ORIGINAL, FIRST_EDIT, SECOND_EDIT)

    response = await sync_journal(
        build_mutation(SECOND_EDIT, build_entry(text="third"), previousMutationId="second-edit")
    )

    assert list_texts(response) == ["first", "third"]


async def test_identical_edits_create_no_copy(sync_concurrent_edits):
    assert list_texts(await sync_concurrent_edits(ORIGINAL, FIRST_EDIT, FIRST_EDIT)) == ["first"]


async def test_edits_of_different_fields_merge(sync_concurrent_edits):
    response = await sync_concurrent_edits(ORIGINAL, FIRST_EDIT, build_entry(mood="😴"))

    assert list_contents(response) == [build_entry(text="first", mood="😴")]


@pytest.mark.parametrize("changes", [(FIRST_EDIT, None), (None, FIRST_EDIT)])
async def test_edit_survives_a_concurrent_deletion(sync_concurrent_edits, changes):
    assert list_texts(await sync_concurrent_edits(ORIGINAL, *changes)) == ["first"]


async def test_device_clock_does_not_order_edits(sync_journal):
    backdated_edit = build_entry(text="backdated", updatedAt="2020-01-01T00:00:00Z")

    response = await sync_journal(
        build_mutation(None, ORIGINAL), build_mutation(ORIGINAL, backdated_edit)
    )

    assert list_texts(response) == ["backdated"]


async def test_touches_merge_by_union(sync_concurrent_edits):
    response = await sync_concurrent_edits(
        build_project(),
        build_project(touches=["2027-01-09"]),
        build_project(touches=["2027-01-08"]),
    )

    assert list_contents(response) == [build_project(touches=["2027-01-08", "2027-01-09"])]


async def test_stale_device_does_not_revert_a_project(sync_concurrent_edits):
    changes = {"title": "Renamed", "deadline": "2027-02-01", "status": "done"}

    response = await sync_concurrent_edits(
        build_project(), build_project(**changes), build_project(touches=["2027-01-08"])
    )

    assert list_contents(response) == [build_project(**changes, touches=["2027-01-08"])]


async def test_checkpoints_merge_by_id(sync_concurrent_edits):
    kept, removed, added = map(build_checkpoint, ["kept", "removed", "added"])

    response = await sync_concurrent_edits(
        build_project(checkpoints=[kept, removed]),
        build_project(checkpoints=[kept | {"done": True}]),
        build_project(checkpoints=[kept | {"title": "renamed"}, removed, added]),
    )

    expected_checkpoints = [kept | {"title": "renamed", "done": True}, added]
    assert list_contents(response) == [build_project(checkpoints=expected_checkpoints)]


async def test_merge_above_the_checkpoint_limit_keeps_both_projects(sync_concurrent_edits):
    first, second = (
        build_project(checkpoints=[build_checkpoint(f"{prefix}{index}") for index in range(30)])
        for prefix in "ab"
    )

    response = await sync_concurrent_edits(build_project(), first, second)

    assert list_contents(response) == [first, second]


async def test_correction_of_a_rejected_edit_is_kept(sync_journal):
    response = await sync_journal(
        build_mutation(None, ORIGINAL), build_mutation(build_entry(text=""), FIRST_EDIT)
    )

    assert list_texts(response) == ["first", "original"]
