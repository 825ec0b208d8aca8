"""Labels tokens from captions and suffixes alone. The model takes these labels as a feature."""

from itertools import takewhile

from hayani.resume_parsing.engine.labelling.tokens import Label, Token, split_phrases
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind

LABELS_BY_FIELD_KIND: dict[FieldKind | None, Label] = {
    FieldKind.EMPLOYER: Label.EMPLOYER,
    FieldKind.ROLE: Label.ROLE,
    FieldKind.DUTIES: Label.DUTY,
    FieldKind.SCHOOL: Label.SCHOOL,
    FieldKind.MAJOR: Label.MAJOR,
    FieldKind.UNUSED: Label.OTHER,
}
LABELS_BY_WORD_CLASS = {
    "clinic": Label.EMPLOYER,
    "company": Label.EMPLOYER,
    "legal": Label.EMPLOYER,
    "branch": Label.EMPLOYER,
    "role": Label.ROLE,
    "school": Label.SCHOOL,
    "major": Label.MAJOR,
}
UNUSED_WORD_CLASSES = ("status", "contract", "degree", "metric", "separator", "department")
MIN_PROSE_WORD_COUNT = 7


def label_with_rules(tokens: list[Token], section: Section) -> list[Label]:
    return [label for phrase in split_phrases(tokens) for label in label_phrase(phrase, section)]


def label_phrase(phrase: list[Token], section: Section) -> list[Label]:
    cell = phrase[0].cell
    body_label = Label.OTHER if section.kind == SectionKind.EDUCATION else Label.DUTY
    if phrase[0].period:
        return [Label.DATE]
    if label := LABELS_BY_FIELD_KIND.get(cell.field_kind):
        return [label] * len(phrase)
    is_associate_degree = (
        section.kind == SectionKind.EDUCATION and phrase[0].text.lower() == "associate"
    )
    if is_associate_degree or (phrase[0].word_class == "degree" and phrase[0].text.isascii()):
        return label_degree(phrase)
    if cell.is_bulleted or len(phrase) >= MIN_PROSE_WORD_COUNT:
        return [body_label] * len(phrase)
    head_labels = [LABELS_BY_WORD_CLASS.get(token.word_class) for token in phrase]
    has_task = any(token.word_class == "task" for token in phrase)
    default_label = body_label if has_task else Label.OTHER
    label = next((label for label in reversed(head_labels) if label), default_label)
    # The head noun ends a name or a title, so its label spreads to the words before it.
    labels = []
    for token, head_label in zip(reversed(phrase), reversed(head_labels), strict=True):
        label = label if token.text.isascii() else head_label or label
        labels.append(Label.OTHER if token.word_class in UNUSED_WORD_CLASSES else label)
    return labels[::-1]


def label_degree(phrase: list[Token]) -> list[Label]:
    """Label what follows the name of an English degree as its major."""
    words = [token.text.lower() for token in phrase]
    prefix_length = len(
        list(takewhile(lambda token: token.word_class in ("degree", "function"), phrase))
    )
    if "in" in words:
        prefix_length = words.index("in") + 1
    elif " ".join(words[prefix_length:]) in ("science", "arts", "fine arts", "applied science"):
        prefix_length = len(words)
    return [Label.OTHER] * prefix_length + [Label.MAJOR] * (len(words) - prefix_length)
