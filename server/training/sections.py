"""Generates résumé sections, as the layout stage would produce them, with a label per character."""

from dataclasses import dataclass, field

from hayani.resume_parsing.engine.geometry import SOFT_BREAK, Fragment, Row, Style
from hayani.resume_parsing.engine.labelling.tokens import Label
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from training.phrases import PhraseGenerator
from training.templates import BODY_STYLE, Part, Template, draw_template

LINE_GAP = 3
LABELS = {
    "employer": Label.EMPLOYER,
    "role": Label.ROLE,
    "duties": Label.DUTY,
    "school": Label.SCHOOL,
    "major": Label.MAJOR,
}
FIELD_KINDS = {
    "employer": FieldKind.EMPLOYER,
    "role": FieldKind.ROLE,
    "duties": FieldKind.DUTIES,
    "school": FieldKind.SCHOOL,
    "major": FieldKind.MAJOR,
    "date": FieldKind.PERIOD,
}
# Rules read dates before labelling, so the model sees only whether one is a range.
DATE_RANGE, SINGLE_DATE = "2020.03 ~ 2022.02", "2020.03"


@dataclass
class LabelledSection:
    section: Section
    character_labels: dict[Fragment, list[Label]] = field(default_factory=dict)

    def start_row(self, gap_above: float = LINE_GAP) -> None:
        self.section.rows.append(Row([], gap_above))

    def start_cell(self, style: Style = BODY_STYLE, *, is_bulleted: bool = False) -> Fragment:
        cell = Fragment(0, 0, 0, 0, "", style, marker="•" if is_bulleted else "")
        self.section.rows[-1].cells.append(cell)
        self.character_labels[cell] = []
        return cell

    def write_text(self, text: str, label: Label = Label.OTHER) -> None:
        cell = self.section.rows[-1].cells[-1]
        cell.text += text
        self.character_labels[cell] += [label] * len(text)

    def write_row(
        self, text: str, label: Label = Label.OTHER, *, is_bulleted: bool = False
    ) -> Fragment:
        self.start_row()
        cell = self.start_cell(is_bulleted=is_bulleted)
        self.write_text(text, label)
        return cell


class SectionGenerator:
    def __init__(self, phrases: PhraseGenerator, kind: SectionKind) -> None:
        self.phrases = phrases
        self.random = phrases.random
        self.kind = kind
        self.output = LabelledSection(Section(kind, "", []))
        self.upper_case_key = self.random.choice(("employer", "role", "school", *[""] * 12))

    def generate_section(self) -> LabelledSection:
        random, is_korean = self.random, self.phrases.is_korean
        templates = {
            is_education: draw_template(random, is_korean=is_korean, is_education=is_education)
            for is_education in (False, True)
        }
        is_mixed = self.kind not in (SectionKind.EXPERIENCE, SectionKind.EDUCATION)
        if self.kind == SectionKind.PROFILE:
            for _ in range(random.randint(1, 5)):
                self.output.write_row(self.phrases.generate_phrase("profile_line"))
        for _ in range(random.randint(1, 4)):
            if random.random() < 0.05:
                self.output.write_row(self.phrases.generate_phrase("section_remark"))
            if random.random() < (0.4 if is_mixed else 0.02):
                self.write_other_event()
            follows_heading = not is_mixed and random.random() > 0.02 * is_korean
            is_education = (
                self.kind == SectionKind.EDUCATION if follows_heading else random.random() < 0.45
            )
            self.write_header(templates[is_education], is_education)
            self.write_body(templates[is_education], is_education)
        return self.output

    def write_header(self, template: Template, is_education: bool) -> None:
        is_secondary = is_education and self.random.random() < (
            0.3 if self.phrases.is_korean else 0.1
        )
        omitted_keys = {"major", "grade"} if is_secondary else set()
        if self.random.random() < 0.08:
            omitted_keys.add(self.random.choice(("employer", "role", "date", "location")))
        parts = [part for part in template.parts if part.key not in omitted_keys]
        for index, part in enumerate(parts):
            separator = part.separator if index else "row"
            if separator == "row" and index and template.has_duty_column:
                self.output.start_cell(is_bulleted=template.has_bulleted_body)
                self.output.write_text(self.generate_duty_list(), Label.DUTY)
            if separator == "row":
                self.output.start_row(LINE_GAP if index else template.entry_gap)
            if separator in ("row", "cell"):
                is_bulleted = template.has_bulleted_header and not index
                cell = self.output.start_cell(part.style, is_bulleted=is_bulleted)
                cell.field_kind = self.draw_field_kind(part) if template.has_captions else None
            elif part.style != parts[index - 1].style:
                self.output.write_text(
                    separator.replace(" ", SOFT_BREAK, 1).replace("   ", SOFT_BREAK)
                )
            else:
                self.output.write_text(separator)
            self.write_part(part, is_education, is_secondary)
            if separator == " (":
                self.output.write_text(")")

    def draw_field_kind(self, part: Part) -> FieldKind | None:
        """Return the caption of part, which layout sometimes misses or misassigns."""
        correct_kind = FIELD_KINDS.get(part.key, FieldKind.UNUSED)
        wrong_kind = self.random.choice(list(FIELD_KINDS.values()))
        return self.random.choices(
            (correct_kind, None, FieldKind.MIXED, wrong_kind), (88, 5, 5, 2)
        )[0]

    def write_part(self, part: Part, is_education: bool, is_secondary: bool) -> None:
        if part.key == "date":
            text = (
                SINGLE_DATE
                if self.random.random() < (0.4 if is_education else 0.15)
                else DATE_RANGE
            )
        elif part.key == "duties":
            text = self.generate_duty_list()
        elif is_secondary and part.key in ("school", "degree"):
            text = self.phrases.generate_phrase(f"secondary_{part.key}")
        else:
            text = self.phrases.generate_phrase(part.key)
        if part.key == "major" and self.random.random() < (
            0.02 if self.phrases.is_korean else 0.65
        ):
            self.output.write_text(self.phrases.generate_phrase("degree_prefix"))
        text = text.upper() if part.key == self.upper_case_key else text
        self.output.write_text(text, LABELS.get(part.key, Label.OTHER))

    def generate_duty_list(self) -> str:
        duty_count = self.random.choice((1, 1, 2, 3)) if self.phrases.is_korean else 1
        separator = self.random.choice((", ", ", ", " / ", " · "))
        return separator.join(self.phrases.generate_phrase("duty") for _ in range(duty_count))

    def write_body(self, template: Template, is_education: bool) -> None:
        has_duties = not is_education and all(part.key != "duties" for part in template.parts)
        has_caption = self.random.random() < 0.12
        for _ in range(self.random.randint(0, 3) if has_duties else 0):
            cell = self.output.write_row(
                self.generate_duty_list(), Label.DUTY, is_bulleted=template.has_bulleted_body
            )
            cell.field_kind = FieldKind.DUTIES if has_caption else None
        if self.random.random() < 0.15:
            remark = self.phrases.generate_phrase("school_remark" if is_education else "job_remark")
            self.output.write_row(remark, is_bulleted=is_education and template.has_bulleted_body)

    def write_other_event(self) -> None:
        """Write a dated row that is neither a job nor a course of study, such as a licence."""
        self.output.start_row(self.random.choice((LINE_GAP, 14)))
        texts = [SINGLE_DATE, *map(self.phrases.generate_phrase, ("other_event", "issuer"))]
        texts = texts[: self.random.randint(2, 3)]
        for text in texts if self.random.random() < 0.6 else [" ".join(texts)]:
            self.output.start_cell()
            self.output.write_text(text)
