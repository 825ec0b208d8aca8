"""Hangul readings of the Hanja that traditional forms use for headings and captions."""

import re

HANJA = (
    "履歷書姓名連絡處住所學經特技資格免許家族事項關係期間勤務職位校專攻卒業入退社現在生年月日擔當印"
)
READINGS = (
    "이력서성명연락처주소학경특기자격면허가족사항관계기간근무직위교전공졸업입퇴사현재생년월일담당인"
)
# 自 and 至 mark the start and the end of a date range.
TRANSLATION = str.maketrans(f"{HANJA}至", f"{READINGS}~", "自")
FORM_WORD = re.compile(f"(?<![一-鿿])[{HANJA}自至]+(?![一-鿿])")


def translate_form_words(text: str) -> str:
    """Replace each word that consists only of HANJA. Other Hanja, as in a name, is kept."""
    return FORM_WORD.sub(lambda word: word[0].translate(TRANSLATION), text).strip()
