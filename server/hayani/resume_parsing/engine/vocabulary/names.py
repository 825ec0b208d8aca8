"""Recognises personal names by their shape."""

import re

from hayani.resume_parsing.engine.text import join_alternatives
from hayani.resume_parsing.engine.vocabulary.captions import classify_caption
from hayani.resume_parsing.engine.vocabulary.headings import classify_heading
from hayani.resume_parsing.engine.vocabulary.terms import KOREAN_SURNAME, classify_word

KOREAN_NAME = re.compile(rf"{KOREAN_SURNAME}[가-힣]{{1,2}}|[김이박최정][가-힣]{{3}}")
GIVEN_NAME_SYLLABLES = frozenset(
    "가갈강궁늬건결겸경계고광교구국권규균근금기길꽃나난남내노누늘님다단달담대덕도동두든라란람랑래려련렬령례로록롱루류름리린림마"
    "만명모무문미민바범별병보복봄봉비빈빛사산상새샘샛서석선설섭성세소솔솜송수숙순슬승시식신실아안애양언엘여연열엽영예오"
    "옥온완요용우욱운울웅원유윤율으은을음의이익인일임자잔재전정제조종주준중지진찬창채천철청초총춘충태택하학한해향헌혁현"
    "형혜호홍화환회효후훈휘흔흥희"
)
# Common words that start with a syllable that is also a surname.
COMMON_WORD = re.compile(
    join_alternatives(
        """이력서 지원서? 지원자 신입 여성 남성 여자 남자 한글 한자 서명 기혼 구직중? 지금은?
        현재 이번 지난달? 지난해 이전 이후 이제 이상 정도 전부 전체 조금 주말 오전 오후
        오늘 어제 하루 모두 제가 제일 나중 우선 사실 정말 진짜 원래 최근 전화 문자 연락
        안녕 감사 고졸 국시 국가고시 육아 공백 마지막 한국어? 강남 강북 강서 강동 송파
        서초 노원 성남 안양 용인 천안 전주 구직 주로 동네 지방 전에 전에는 이름은 연차
        소개 방금 한번 신규 장점 성격 성실 추가 경험 인증 선생"""
    )
    + (
        r"|.+(?:니다|해요|어요|세요|에요|예요|구요|네요|고요|하고|했고|이고|에서|부터|까지|으로"
        r"|이랑|하는|는데|지만|다가|[가오보되]고|천서|[는를을에면쪽했됨함음임요])"
    )
)
ENGLISH_NAME = re.compile(
    r"(?:[A-ZÀ-Þ][A-Za-zÀ-ž'-]*\.?(?: (?:van|von|de|del|da|la))? ){1,3}[A-ZÀ-Þ][A-Za-zÀ-ž'-]+"
)


def is_korean_name(text: str) -> bool:
    return bool(KOREAN_NAME.fullmatch(text)) and not (
        (COMMON_WORD.fullmatch(text) and not re.fullmatch(".?(?:[가노]을|[정순혜]임)", text))
        or classify_word(text)
        or classify_caption(text)
        or (len(text) > 3 and classify_caption(text.removesuffix("은")))
        or classify_heading(text)
    )


def is_english_name(text: str) -> bool:
    return (
        bool(ENGLISH_NAME.fullmatch(text))
        and not classify_heading(text)
        and not classify_caption(text)
        and all(
            classify_word(word) not in ("role", "company", "school", "modifier", "region")
            or word.lower() in ("baker", "cook", "carpenter", "jr.")
            for word in text.split()
        )
    )


def is_typical_korean_name(text: str) -> bool:
    """Recognise a name without any context: a surname and two syllables common in given names."""
    return (
        len(text) > 2
        and all(syllable in GIVEN_NAME_SYLLABLES for syllable in text[-2:])
        and is_korean_name(text)
    )
