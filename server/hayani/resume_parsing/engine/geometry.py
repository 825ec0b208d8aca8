"""Positioned text. Units are points; y grows downwards and continues across pages."""

from dataclasses import dataclass, field
from typing import NamedTuple

from hayani.resume_parsing.engine.vocabulary.captions import FieldKind

# Joins words of one fragment that differ in style or stand unusually far apart.
SOFT_BREAK = "  "
MAX_ALIGNMENT_OFFSET = 3


class Style(NamedTuple):
    size: float
    is_bold: bool = False
    color: tuple[int, ...] = (0, 0, 0)
    is_italic: bool = False


@dataclass(slots=True, eq=False)
class Box:
    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def overlaps_horizontally(self, other: "Box") -> bool:
        return self.left < other.right and other.left < self.right

    def is_aligned_with(self, other: "Box") -> bool:
        offset = min(abs(self.left - other.left), abs(self.center_x - other.center_x))
        return offset < MAX_ALIGNMENT_OFFSET

    def shares_line(self, other: "Box") -> bool:
        if self.bottom <= other.top or other.bottom <= self.top:
            return False
        overlap = min(self.bottom, other.bottom) - max(self.top, other.top)
        return overlap > 0.55 * min(self.height, other.height)


@dataclass(slots=True, eq=False)
class Fragment(Box):
    """A word after extraction, a run of words after line building, and finally a whole cell."""

    text: str
    style: Style
    has_trailing_space: bool = False
    # The list marker or icon that preceded the text.
    marker: str = ""
    # The form label or column header that describes the text, and the field that it names.
    caption: str = ""
    field_kind: FieldKind | None = None
    # The style of the last word, if there are several.
    end_style: Style | None = None

    @property
    def is_bulleted(self) -> bool:
        return bool(self.marker)

    def append_fragment(self, other: "Fragment", separator: str) -> None:
        self.text += separator + other.text
        self.left, self.right = min(self.left, other.left), max(self.right, other.right)
        self.top, self.bottom = min(self.top, other.top), max(self.bottom, other.bottom)
        self.has_trailing_space = other.has_trailing_space
        self.end_style = other.end_style or other.style


@dataclass(slots=True)
class Graphics:
    horizontal_rules: list[Box] = field(default_factory=list)
    vertical_rules: list[Box] = field(default_factory=list)
    bullets: list[Box] = field(default_factory=list)

    def has_rule_between(self, upper: Box, lower: Box) -> bool:
        upper_y, lower_y, x = upper.bottom - 1, lower.top + 1, lower.center_x
        return any(
            upper_y < rule.top < lower_y and rule.left < x < rule.right
            for rule in self.horizontal_rules
        )

    def list_vertical_rule_positions(self, y: float) -> list[float]:
        return [rule.left for rule in self.vertical_rules if rule.top < y < rule.bottom]


@dataclass(slots=True)
class Page:
    box: Box
    words: list[Fragment]


@dataclass(slots=True)
class Document:
    pages: list[Page]
    graphics: Graphics
    # The Keywords entry of the PDF's metadata.
    keywords: str = ""


@dataclass(slots=True)
class Row:
    cells: list[Fragment]
    # Clear space above the row in points, plus a bonus for a ruled line.
    gap_above: float = 0

    @property
    def text(self) -> str:
        return SOFT_BREAK.join(f"{cell.caption} {cell.text}".strip() for cell in self.cells)


def measure_gap(left: Fragment, right: Fragment) -> float:
    """Return the horizontal gap as a fraction of the smaller font size."""
    return (right.left - left.right) / min(left.style.size, right.style.size)


def group_lines(fragments: list[Fragment]) -> list[list[Fragment]]:
    """Group fragments into lines, ordered top to bottom and left to right."""
    lines: list[list[Fragment]] = []
    for fragment in sorted(fragments, key=lambda fragment: fragment.top):
        if lines and lines[-1][0].shares_line(fragment):
            lines[-1].append(fragment)
        else:
            lines.append([fragment])
    return [sorted(line, key=lambda fragment: fragment.left) for line in lines]
