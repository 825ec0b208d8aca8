"""Finds page numbers, running headers and running footers."""

import re
from collections import defaultdict

from hayani.resume_parsing.engine.geometry import Fragment, Page, group_lines

MARGIN_RATIO = 0.075
PAGE_NUMBER = re.compile(
    r"[-\s]*\d\d?[-\s]*|(?:.*page\s*)?\d\d?\s*(?:(?:/|of)\s*\d\d?)?\s*(?:쪽|페이지)?", re.IGNORECASE
)


def find_running_fragments(pages: list[Page]) -> set[Fragment]:
    """Return numbered footers and repeated margin lines, except the header of the first page."""
    running_fragments = set()
    repeats: dict[tuple[str, int], list[list[Fragment]]] = defaultdict(list)
    for page in pages:
        for line in list_margin_lines(page):
            if line[0].top > page.box.center_y and PAGE_NUMBER.fullmatch(line[-1].text):
                running_fragments.update(line)
            text = re.sub(r"\b\d\d?\b", "", " ".join(fragment.text for fragment in line))
            repeats[text, round(line[0].top - page.box.top)].append(line)
    for lines in repeats.values():
        for line in lines:
            if len(lines) > 1 and line[0].top > pages[0].box.center_y:
                running_fragments.update(line)
    return running_fragments


def list_margin_lines(page: Page) -> list[list[Fragment]]:
    margin = MARGIN_RATIO * page.box.height
    top, bottom = page.box.top + margin, page.box.bottom - margin
    return group_lines([word for word in page.words if not top < word.center_y < bottom])
