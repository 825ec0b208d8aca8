import pytest

from hayani.resume_parsing.engine.errors import NoResumeContentError
from hayani.resume_parsing.engine.parser import parse_notes
from hayani.resume_parsing.engine.vocabulary.terms import classify_word
from tests.resume_parsing.engine.pdf_builders import REFERENCE_DATE, parse_lines


def test_no_text_stays_cached_after_a_pdf_is_parsed():
    parse_lines("# 경력", "2020.03 ~ 2022.02 봄빛치과 팀장")

    assert classify_word.cache_info().currsize == 0


def test_no_text_stays_cached_after_a_pdf_is_rejected():
    with pytest.raises(NoResumeContentError):
        parse_lines("# 휴진 안내", "내부 공사")

    assert classify_word.cache_info().currsize == 0


def test_no_text_stays_cached_after_a_note_is_parsed():
    parse_notes("저는 마혜진이고 봄빛치과에서 일했어요", reference_date=REFERENCE_DATE)

    assert classify_word.cache_info().currsize == 0
