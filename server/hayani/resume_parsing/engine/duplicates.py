"""Merges entries that describe the same job or course of study."""

from hayani.resume_parsing.engine.findings import Entry
from hayani.resume_parsing.engine.text import build_key


def merge_repeated_entries(entries: list[Entry]) -> list[Entry]:
    """Merge a summary with its detailed entry, and an 입사 or 입학 row with its closing row."""
    merged_entries: list[Entry] = []
    for entry in sorted(entries, key=lambda entry: not (entry.start or entry.end)):
        match = next(
            (other for other in reversed(merged_entries) if is_same_entry(entry, other)), None
        )
        if match is None:
            merged_entries.append(entry)
            continue
        match.fill_from(entry)
        match.duties = max(match.duties or "", entry.duties or "", key=len) or None
    return merged_entries


def is_same_entry(first: Entry, second: Entry) -> bool:
    shorter, longer = sorted(
        (build_key(entry.organization or "") for entry in (first, second)), key=len
    )
    if first.is_education != second.is_education or shorter not in longer:
        return False
    start, end = first.start or second.start, first.end or second.end
    if start and end and end < start[: len(end)]:
        return False
    return all(
        not left or not right or left.startswith(right) or right.startswith(left)
        for left, right in ((first.start, second.start), (first.end, second.end))
    )
