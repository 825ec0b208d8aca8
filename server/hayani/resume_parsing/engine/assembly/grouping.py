"""Groups the labelled text of a section into one list of spans per entry."""

from dataclasses import dataclass
from itertools import groupby, takewhile

from hayani.resume_parsing.engine.dates import Period
from hayani.resume_parsing.engine.geometry import Fragment, Row
from hayani.resume_parsing.engine.labelling.tokens import Label, Token
from hayani.resume_parsing.engine.text import trim_value
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.terms import END_EVENT

# An entry has one value in each slot, so a repeated slot starts the next entry.
SLOTS = {
    Label.EMPLOYER: "organization",
    Label.SCHOOL: "organization",
    Label.ROLE: "title",
    Label.MAJOR: "title",
    Label.DATE: "date",
}
# Added to the gap, in points, above a row that starts like the first entry of the section.
LEADING_SLOT_BONUS = 4
WIDE_GAP_MARGIN = 8


@dataclass(slots=True)
class Span:
    label: Label
    text: str
    cell: Fragment
    period: Period | None = None


@dataclass(slots=True)
class LabelledRow:
    row: Row
    spans: list[Span]

    @property
    def has_range(self) -> bool:
        return any(span.period and span.period.is_range for span in self.spans)

    @property
    def slots(self) -> set[str]:
        return {
            "end" if span.period and span.cell.field_kind == FieldKind.END else SLOTS[span.label]
            for span in self.spans
            if span.label in SLOTS
        }


def build_labelled_rows(
    rows: list[Row], tokens: list[Token], labels: list[Label]
) -> list[LabelledRow]:
    labelled_rows = [LabelledRow(row, []) for row in rows]
    pairs = zip(tokens, labels, strict=True)
    for (cell, label), group in groupby(pairs, key=lambda pair: (pair[0].cell, pair[1])):
        run = [token for token, _ in group]
        spans = labelled_rows[run[0].row_index].spans
        if label == Label.DATE:
            spans += [Span(label, token.text, cell, token.period) for token in run if token.period]
        elif text := trim_value(cell.text[run[0].start_index : run[-1].end_index]):
            spans.append(Span(label, text, cell))
    remove_year_markers(labelled_rows)
    return labelled_rows


def remove_year_markers(rows: list[LabelledRow]) -> None:
    """Remove each year on a timeline's axis that a date range beside it repeats."""
    for index, row in enumerate(rows):
        years = {
            span.period.start[:4]
            for neighbor in rows[index : index + 3]
            for span in neighbor.spans
            if span.period and span.period.is_range
        }
        row.spans = [span for span in row.spans if span.cell.text not in years]


def group_rows(rows: list[LabelledRow]) -> list[list[LabelledRow]]:
    leading_slots = next((row.slots for row in rows if row.slots), set())
    groups: list[list[LabelledRow]] = [[]]
    for index, row in enumerate(rows):
        group = groups[-1]
        repeated_slots = row.slots & {slot for member in group for slot in member.slots}
        group.append(row)
        # A second title starts an entry only if an organization or a date accompanies it.
        is_anchored = any(
            other.slots - {"title"} for other in list_close_rows(rows[index : index + 3])
        )
        if repeated_slots == {"date"} and is_end_date(group, rows[index + 1 :], leading_slots):
            continue
        if repeated_slots and is_anchored:
            boundary = find_boundary(group, repeated_slots, leading_slots)
            groups[-1:] = [group[:boundary], group[boundary:]]
    return groups


def list_close_rows(rows: list[LabelledRow]) -> list[LabelledRow]:
    """Return the leading rows up to a gap that is clearly wider than the one above the first."""
    max_gap = rows[0].row.gap_above + WIDE_GAP_MARGIN
    return list(takewhile(lambda row: row.row.gap_above <= max_gap, rows))


def is_end_date(
    group: list[LabelledRow], following_rows: list[LabelledRow], leading_slots: set[str]
) -> bool:
    """Recognise a last row whose date closes the period that an earlier row of group opened."""
    periods = [span.period for row in group for span in row.spans if span.period]
    remarks = [span.text for span in group[-1].spans if span.label == Label.OTHER]
    undated_rows = takewhile(lambda row: "date" not in row.slots, following_rows)
    leads_entry = "date" in leading_slots and any(
        "organization" in row.slots for row in undated_rows
    )
    return (
        len(periods) == 2
        and "organization" not in group[-1].slots
        and not any(period.is_range for period in periods)
        and all(END_EVENT.search(remark) for remark in remarks)
        and not leads_entry
    )


def find_boundary(
    group: list[LabelledRow], repeated_slots: set[str], leading_slots: set[str]
) -> int:
    """Return the index of the row that starts the entry to which the last row belongs."""
    first_index = 1 + max(
        index for index, row in enumerate(group[:-1]) if row.slots & repeated_slots
    )

    def score_boundary(index: int) -> tuple[int, int]:
        bonus = LEADING_SLOT_BONUS if group[index].slots & leading_slots else 0
        return round(group[index].row.gap_above + bonus), index

    indexes = [
        index
        for index in range(first_index, len(group))
        if can_start_entry(group[index], group[-1])
    ]
    return max(indexes, key=score_boundary)


def can_start_entry(row: LabelledRow, header_row: LabelledRow) -> bool:
    """Duties come before their header only in a table column of their own."""
    header_cells = [span.cell for span in header_row.spans if span.label in SLOTS]
    return bool(row.slots) or not any(
        span.label == Label.DUTY and span.cell.overlaps_horizontally(cell)
        for span in row.spans
        for cell in header_cells
    )
