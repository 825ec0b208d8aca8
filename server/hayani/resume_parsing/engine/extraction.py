"""Stage 1: reads positioned words and ruled lines from a PDF. PDFium is not thread-safe."""

import ctypes
import re
import unicodedata
from collections import defaultdict
from contextlib import closing
from itertools import pairwise

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from hayani.resume_parsing.engine.errors import TooManyPagesError, UnreadablePdfError
from hayani.resume_parsing.engine.geometry import Box, Document, Fragment, Graphics, Page
from hayani.resume_parsing.engine.styles import StyleReader
from hayani.resume_parsing.engine.text import normalize_characters

MAX_PAGE_COUNT = 30
MIN_READABLE_RATIO = 0.75
# Horizontal gap that ends a word, as a fraction of the font size.
WORD_GAP_RATIO = 0.15
MIN_TEXT_WIDTH = 0.01
MAX_RULE_THICKNESS = 3
MAX_BULLET_SIZE = 6
REPLACEMENT_CHARACTER = "\ufffd"
READABLE_CHARACTER = re.compile(r"[ -~가-힣·\u2010-\u27bf\u4e00-\u9fff]")


def extract_document(content: bytes) -> Document:
    document = Document([], Graphics())
    try:
        with closing(pdfium.PdfDocument(content)) as pdf:
            if len(pdf) > MAX_PAGE_COUNT:
                raise TooManyPagesError(f"page_count={len(pdf)} exceeds {MAX_PAGE_COUNT}")
            document.keywords = pdf.get_metadata_value("Keywords")
            page_top = 0.0
            for pdf_page in pdf:
                left, bottom, right, top = pdf_page.get_bbox()
                y_origin = page_top + top
                box = Box(left, page_top, right, y_origin - bottom)
                objects_by_type = group_objects_by_type(pdf_page)
                restore_empty_glyphs(objects_by_type[pdfium_c.FPDF_PAGEOBJ_TEXT])
                document.pages.append(Page(box, read_words(pdf_page.get_textpage(), y_origin)))
                read_graphics(
                    objects_by_type[pdfium_c.FPDF_PAGEOBJ_PATH], y_origin, document.graphics
                )
                page_top = box.bottom
                pdf_page.close()
    except pdfium.PdfiumError as error:
        raise UnreadablePdfError(f"PDFium rejected the content: {error}") from error
    validate_readability(document)
    document.graphics.horizontal_rules = join_touching_rules(document.graphics.horizontal_rules)
    return document


def restore_empty_glyphs(text_objects: list[object]) -> None:
    """Give a width to each text object that has none, because PDFium omits it from the text.

    Such an object holds one space, or one character of a font that is not embedded. A stroke
    widens its bounds, which the identity transform recalculates.
    """
    left, bottom, right, top = (ctypes.c_float() for _ in range(4))
    for text in text_objects:
        pdfium_c.FPDFPageObj_GetBounds(text, left, bottom, right, top)
        if right.value - left.value < MIN_TEXT_WIDTH:
            pdfium_c.FPDFTextObj_SetTextRenderMode(text, pdfium_c.FPDF_TEXTRENDERMODE_STROKE)
            pdfium_c.FPDFPageObj_Transform(text, 1, 0, 0, 1, 0, 0)


def group_objects_by_type(pdf_page: pdfium.PdfPage) -> dict[int, list[object]]:
    objects_by_type = defaultdict(list)
    for index in range(pdfium_c.FPDFPage_CountObjects(pdf_page.raw)):
        page_object = pdfium_c.FPDFPage_GetObject(pdf_page.raw, index)
        objects_by_type[pdfium_c.FPDFPageObj_GetType(page_object)].append(page_object)
    return objects_by_type


def join_touching_rules(rules: list[Box]) -> list[Box]:
    """Join the horizontal borders that a table draws cell by cell."""
    joined_rules: list[Box] = []
    for rule in sorted(rules, key=lambda rule: (round(rule.top), rule.left)):
        last = joined_rules[-1] if joined_rules else None
        if last and round(last.top) == round(rule.top) and rule.left < last.right + 1.5:
            last.right = max(last.right, rule.right)
        else:
            joined_rules.append(rule)
    return joined_rules


def validate_readability(document: Document) -> None:
    text = "".join(word.text for page in document.pages for word in page.words)
    readable_count = len(READABLE_CHARACTER.findall(text))
    if readable_count <= MIN_READABLE_RATIO * len(text):
        raise UnreadablePdfError(f"readable_count={readable_count}, character_count={len(text)}")


def read_words(text_page: pdfium.PdfTextPage, y_origin: float) -> list[Fragment]:
    """Group glyphs by position. The line breaks that PDFium infers are unreliable and ignored."""
    handle, style_reader = text_page.raw, StyleReader(text_page)
    box, x, y = pdfium_c.FS_RECTF(), ctypes.c_double(), ctypes.c_double()
    words: list[Fragment] = []
    word: Fragment | None = None
    for index in range(text_page.count_chars()):
        character = read_character(handle, index)
        if character.isspace():
            if word and not pdfium_c.FPDFText_IsGenerated(handle, index):
                word.has_trailing_space = True
            elif character == " ":
                word = None
            continue
        pdfium_c.FPDFText_GetLooseCharBox(handle, index, box)
        pdfium_c.FPDFText_GetCharOrigin(handle, index, x, y)
        baseline = y_origin - y.value
        if word and continues_word(word, x.value, baseline):
            word.text += character
            word.right = max(word.right, box.right)
        elif style := style_reader.read_style(index):
            top, bottom = baseline - 0.8 * style.size, baseline + 0.2 * style.size
            word = Fragment(x.value, top, box.right, bottom, character, style)
            words.append(word)
    for word in words:
        word.text = normalize_characters(word.text).strip()
    return [word for word in words if word.text]


def read_character(handle: object, index: int) -> str:
    code_point = pdfium_c.FPDFText_GetUnicode(handle, index)
    if code_point > 0x10FFFF or pdfium_c.FPDFText_HasUnicodeMapError(handle, index):
        return REPLACEMENT_CHARACTER
    character = chr(code_point)
    if character.isprintable() or character.isspace():
        return character
    if unicodedata.category(character) == "Cc":
        return "-" if pdfium_c.FPDFText_IsHyphen(handle, index) else " "
    return character


def continues_word(word: Fragment, x: float, baseline: float) -> bool:
    size = word.style.size
    return (
        not word.has_trailing_space
        and -size < x - word.right < WORD_GAP_RATIO * size
        and abs(word.bottom - 0.2 * size - baseline) < 0.3 * size
    )


def read_graphics(paths: list[object], y_origin: float, graphics: Graphics) -> None:
    """Add the ruled lines, box edges and drawn list markers among paths to graphics."""
    left, bottom, right, top = (ctypes.c_float() for _ in range(4))
    fill_mode, is_stroked = ctypes.c_int(), ctypes.c_int()
    for path in paths:
        pdfium_c.FPDFPageObj_GetBounds(path, left, bottom, right, top)
        pdfium_c.FPDFPath_GetDrawMode(path, fill_mode, is_stroked)
        box = Box(left.value, y_origin - top.value, right.value, y_origin - bottom.value)
        if 1.5 < box.width < MAX_BULLET_SIZE and abs(box.width - box.height) < 1:
            graphics.bullets.append(box)
        elif is_stroked.value:
            for segment in read_segments(path, y_origin):
                add_rule(segment, graphics)
        elif min(box.width, box.height) < MAX_RULE_THICKNESS:
            add_rule(box, graphics)
        else:
            graphics.vertical_rules += [
                Box(edge, box.top, edge, box.bottom) for edge in (box.left, box.right)
            ]


def read_segments(path: object, y_origin: float) -> list[Box]:
    """Return the bounding box of each straight segment of a path object."""
    raw_matrix, x, y = pdfium_c.FS_MATRIX(), ctypes.c_float(), ctypes.c_float()
    pdfium_c.FPDFPageObj_GetMatrix(path, raw_matrix)
    matrix = pdfium.PdfMatrix.from_raw(raw_matrix)
    points = []
    for index in range(pdfium_c.FPDFPath_CountSegments(path)):
        segment = pdfium_c.FPDFPath_GetPathSegment(path, index)
        pdfium_c.FPDFPathSegment_GetPoint(segment, x, y)
        page_x, page_y = matrix.on_point(x.value, y.value)
        points.append((page_x, y_origin - page_y, pdfium_c.FPDFPathSegment_GetType(segment)))
    return [
        Box(min(x0, x1), min(y0, y1), max(x0, x1), max(y0, y1))
        for (x0, y0, _), (x1, y1, segment_type) in pairwise(points)
        if segment_type == pdfium_c.FPDF_SEGMENT_LINETO
    ]


def add_rule(box: Box, graphics: Graphics) -> None:
    if box.height < MAX_RULE_THICKNESS and box.width > MAX_BULLET_SIZE:
        graphics.horizontal_rules.append(box)
    elif box.width < MAX_RULE_THICKNESS and box.height > MAX_BULLET_SIZE:
        graphics.vertical_rules.append(box)
