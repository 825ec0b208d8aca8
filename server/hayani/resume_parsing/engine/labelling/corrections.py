"""Corrects labels that contradict the structure of their section."""

import re
from itertools import groupby

from hayani.resume_parsing.engine.geometry import Fragment
from hayani.resume_parsing.engine.labelling.rules import LABELS_BY_FIELD_KIND
from hayani.resume_parsing.engine.labelling.tokens import Label, Token, split_phrases
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from hayani.resume_parsing.engine.vocabulary.terms import FORM_TEXT

ORGANIZATION_LABELS = (Label.EMPLOYER, Label.SCHOOL)
HEADER_LABELS = (*ORGANIZATION_LABELS, Label.ROLE, Label.MAJOR)
NEUTRAL_WORD_CLASSES = ("", "company", "function", "separator", "task")
MIN_TOKENS_PER_STRAY_LABEL = 8
WORK_ARRANGEMENTS = ("remote", "hybrid", "on-site", "full-time", "정규직")
NAMED_ORGANIZATIONS = {
    Label.EMPLOYER: re.compile(r"(?!소아|교정|예방|일반|종합|대학)\w{2,}(?:치과|의원|병원|보건소)"),
    Label.SCHOOL: re.compile(r"\w{2,}(?:대|고등)학교"),
}


def correct_labels(tokens: list[Token], labels: list[Label], kind: SectionKind) -> list[Label]:
    labels_by_token = dict(zip(tokens, labels, strict=True))
    first_header = next(
        (token.cell for token in tokens if labels_by_token[token] in HEADER_LABELS), None
    )
    body_label = Label.OTHER if kind == SectionKind.EDUCATION else Label.DUTY
    for cell, group in groupby(tokens, lambda token: token.cell):
        cell_labels = {token: labels_by_token[token] for token in group}
        if is_remark(cell, cell_labels):
            labels_by_token |= dict.fromkeys(cell_labels, Label.OTHER)
        elif label := find_ignored_caption(cell, cell_labels):
            labels_by_token |= dict.fromkeys(cell_labels, label)
        elif is_body_text(cell, cell_labels, first_header):
            labels_by_token |= dict.fromkeys(cell_labels, body_label)
        else:
            labels_by_token |= find_missed_organizations(cell_labels)
    for first, *others in split_phrases(tokens):
        is_arrangement = not others and first.text.lower() in WORK_ARRANGEMENTS
        if is_arrangement and labels_by_token[first] in HEADER_LABELS:
            labels_by_token[first] = Label.OTHER
    return list(labels_by_token.values())


def has_date_range(cell_labels: dict[Token, Label]) -> bool:
    return any(token.period and token.period.is_range for token in cell_labels)


def is_remark(cell: Fragment, cell_labels: dict[Token, Label]) -> bool:
    """Recognise a form's instruction, or the value of a caption such as 성명 or 퇴사사유."""
    has_header = any(
        label in HEADER_LABELS and token.word_class in ("clinic", "school", "role", "major")
        for token, label in cell_labels.items()
        if not token.text.isascii()
    )
    is_unused = cell.field_kind in (FieldKind.UNUSED, FieldKind.NAME, FieldKind.CONTACT)
    if is_unused and not has_header and not has_date_range(cell_labels):
        return True
    return bool(FORM_TEXT.search(cell.text))


def find_ignored_caption(cell: Fragment, cell_labels: dict[Token, Label]) -> Label | None:
    """Return the label that the caption names if no word has it and none speaks against it."""
    label = LABELS_BY_FIELD_KIND.get(cell.field_kind)
    is_contradicted = any(token.word_class not in NEUTRAL_WORD_CLASSES for token in cell_labels)
    return None if label in (Label.OTHER, *cell_labels.values()) or is_contradicted else label


def is_body_text(
    cell: Fragment, cell_labels: dict[Token, Label], first_header: Fragment | None
) -> bool:
    """Recognise a description, in which a date or a name starts no entry."""
    labels = list(cell_labels.values())
    header_count = sum(label in HEADER_LABELS for label in labels)
    if has_date_range(cell_labels) and (len(labels) < 8 or not cell.is_bulleted):
        return False
    word_classes = {token.word_class for token in cell_labels}
    is_task_list = "task" in word_classes and word_classes <= {"task", "function", "separator", ""}
    has_duty = Label.DUTY in labels or (is_task_list and len(labels) > 1 and ":" not in cell.text)
    if (
        has_duty
        and header_count <= len(labels) // MIN_TOKENS_PER_STRAY_LABEL
        and labels[0] not in (Label.DATE, *HEADER_LABELS)
    ):
        return True
    is_sub_item = (
        cell.is_bulleted
        and not cell.field_kind
        and first_header is not None
        and (not first_header.is_bulleted or cell.left > first_header.left + 3)
    )
    is_only_title = len(labels) < 4 and Label.ROLE in labels
    starts_with_degree = Label.MAJOR in labels and (
        labels[0] == Label.MAJOR or next(iter(cell_labels)).word_class == "degree"
    )
    is_only_date = Label.DATE in labels and len(labels) < 5 and not header_count
    return is_sub_item and not (
        is_only_title or starts_with_degree or is_only_date or set(labels) == {Label.OTHER}
    )


def find_missed_organizations(cell_labels: dict[Token, Label]) -> dict[Token, Label]:
    return {
        token: organization_label
        for token, label in cell_labels.items()
        for organization_label, pattern in NAMED_ORGANIZATIONS.items()
        if label == Label.OTHER and pattern.fullmatch(token.text) and "실습" not in token.cell.text
    }
