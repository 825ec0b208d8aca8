"""Reads the size, weight, slant and colour of glyphs."""

import ctypes
import re
from contextlib import closing
from functools import lru_cache

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from hayani.resume_parsing.engine.caching import cache_per_parse
from hayani.resume_parsing.engine.geometry import Style

MIN_FONT_SIZE = 2
ITALIC_FONT_NAME = re.compile(r"ital|oblique|cmti", re.IGNORECASE)
BOLD_FONT_NAME = re.compile(r"bold|demi|black|heavy|cmbx|-medi\b", re.IGNORECASE)
PIXELS_PER_EM = 48
MAX_PIXEL_COUNT = 500_000
# In em. The stems of regular text faces measure 0.07 to 0.10, and those of bold ones 0.11 to 0.15.
MIN_BOLD_STEM_WIDTH = 0.105
MAX_STEM_WIDTH = 0.22
# The shorter runs of a pixel row cross vertical stems, and the longer ones curves and diagonals.
STEM_QUANTILE = 0.3
INK_RUN = re.compile(rb"[^\x00]+")
LETTER = re.compile("[0-9A-Za-z가-힣]")
MAX_LEADING_SYMBOL_COUNT = 4
# Words share their Style objects to save memory.
get_shared_style = lru_cache(maxsize=256)(Style)


@cache_per_parse
def is_bold_font(font_name: str) -> bool:
    return bool(BOLD_FONT_NAME.search(font_name))


@cache_per_parse
def is_italic_font(font_name: str) -> bool:
    return bool(ITALIC_FONT_NAME.search(font_name))


class StyleReader:
    """Reads the styles of one page.

    Browsers embed OpenType and variable fonts as Type 3 fonts, for which PDFium reports neither a
    name nor a weight. One text object of each such font is rendered to measure its stems.
    """

    def __init__(self, text_page: pdfium.PdfTextPage) -> None:
        self._text_page = text_page
        self._stem_widths_by_font: dict[int, float] = {}
        # Output parameters of PDFium, allocated once.
        self._font_name = ctypes.create_string_buffer(128)
        self._color_channels = [ctypes.c_uint() for _ in range(4)]
        self._matrix = pdfium_c.FS_MATRIX()

    def read_style(self, index: int) -> Style | None:
        """Return the style of a glyph, or None if it is rotated or too small to read."""
        if not (size := self._read_size(index)):
            return None
        font_name = self._read_font_name(index)
        is_bold = is_bold_font(font_name) if font_name else self._has_bold_stems(index)
        return get_shared_style(
            round(size, 1), is_bold, self._read_color(index), is_italic_font(font_name)
        )

    def _read_size(self, index: int) -> float | None:
        matrix = self._matrix
        pdfium_c.FPDFText_GetMatrix(self._text_page.raw, index, matrix)
        size: float = abs(pdfium_c.FPDFText_GetFontSize(self._text_page.raw, index) * matrix.d)
        return None if size < MIN_FONT_SIZE or abs(matrix.b) > 0.2 * abs(matrix.a) else size

    def _read_font_name(self, index: int) -> str:
        buffer = self._font_name
        length = pdfium_c.FPDFText_GetFontInfo(
            self._text_page.raw, index, buffer, len(buffer), None
        )
        return buffer.value.decode("latin-1") if 0 < length <= len(buffer) else ""

    def _read_color(self, index: int) -> tuple[int, int, int]:
        red, green, blue, alpha = self._color_channels
        pdfium_c.FPDFText_GetFillColor(self._text_page.raw, index, red, green, blue, alpha)
        return red.value, green.value, blue.value

    def _has_bold_stems(self, word_index: int) -> bool:
        index = self._find_letter_index(word_index)
        text_object = pdfium_c.FPDFText_GetTextObject(self._text_page.raw, index)
        if not text_object:
            return False
        font_address = ctypes.addressof(pdfium_c.FPDFTextObj_GetFont(text_object).contents)
        if font_address not in self._stem_widths_by_font:
            self._stem_widths_by_font[font_address] = self._measure_stem_width(text_object, index)
        return self._stem_widths_by_font[font_address] >= MIN_BOLD_STEM_WIDTH

    def _find_letter_index(self, start_index: int) -> int:
        """Return the index of the next letter or digit, or -1. A symbol has no stem to measure."""
        for index in range(start_index, start_index + MAX_LEADING_SYMBOL_COUNT):
            code_point = pdfium_c.FPDFText_GetUnicode(self._text_page.raw, index)
            if code_point <= 0xFFFF and LETTER.match(chr(code_point)):
                return index
        return -1

    def _measure_stem_width(self, text_object: object, index: int) -> float:
        if not (size := self._read_size(index)):
            return 0
        left, bottom, right, top = (ctypes.c_float() for _ in range(4))
        pdfium_c.FPDFPageObj_GetBounds(text_object, left, bottom, right, top)
        scale = PIXELS_PER_EM / size
        if (right.value - left.value) * (top.value - bottom.value) * scale**2 > MAX_PIXEL_COUNT:
            return 0
        page = self._text_page.page
        handle = pdfium_c.FPDFTextObj_GetRenderedBitmap(page.pdf.raw, page.raw, text_object, scale)
        if not handle:
            return 0
        with closing(pdfium.PdfBitmap.from_raw(handle)) as bitmap:
            pixels, stride = bytes(bitmap.buffer), bitmap.stride
        alpha_rows = (
            pixels[start + 3 : start + stride : 4] for start in range(0, len(pixels), stride)
        )
        runs = INK_RUN.findall(b"\x00".join(alpha_rows))
        run_widths = [sum(run) / 255 / PIXELS_PER_EM for run in runs]
        stem_widths = sorted(width for width in run_widths if width < MAX_STEM_WIDTH)
        return stem_widths[int(STEM_QUANTILE * len(stem_widths))] if stem_widths else 0
