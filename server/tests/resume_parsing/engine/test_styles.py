"""The weight of a Type 3 font, for which PDFium reports no name."""

import pytest

from hayani.resume_parsing.engine.extraction import extract_document

# PDFium rebuilds the cross-reference table and the stream lengths.
TYPE_3_PDF = b"""%%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 200 200] /Contents 4 0 R
  /Resources <</Font <</F1 5 0 R>>>>>> endobj
4 0 obj <<>> stream
BT /F1 10 Tf 50 100 Td (H) Tj ET
endstream endobj
5 0 obj <</Type /Font /Subtype /Type3 /FontBBox [0 0 700 700] /FontMatrix [0.001 0 0 0.001 0 0]
  /FirstChar 72 /LastChar 72 /Widths [700] /Encoding <</Differences [72 /H]>>
  /CharProcs <</H 6 0 R>> /ToUnicode 7 0 R>> endobj
6 0 obj <<>> stream
700 0 0 0 700 700 d1 0 0 %(stem)d 700 re 500 0 %(stem)d 700 re 0 300 500 %(stem)d re f
endstream endobj
7 0 obj <<>> stream
1 beginbfchar <48> <0048> endbfchar
endstream endobj
trailer <</Root 1 0 R>>
"""


@pytest.mark.parametrize(("stem_width", "expected"), [(80, False), (140, True)])
def test_type_3_font_is_bold_if_its_stems_are_wide(stem_width, expected):
    [page] = extract_document(TYPE_3_PDF % {b"stem": stem_width}).pages

    assert [word.style.is_bold for word in page.words] == [expected]
