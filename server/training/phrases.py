"""Expands the word lists of one language into random phrases."""

import re
import string
import tomllib
from collections.abc import Callable
from pathlib import Path
from random import Random

from faker import Faker

HANGUL_SYLLABLES = (
    "가강경고광국그나남노누늘다단대더도동두드라란래로루리린마메명모무미바백베보봄부비빛사산삼상새샘서선성세소솔수순스시신"
    "아안앤양어에연영예오온올우운울원위유으은이인일자장재전정제조좋주중즈지진참천청초카코큰타탑태터트티파편평포푸프플하한해"
    "행현화환효휴희힐"
)
LATIN_SYLLABLES = re.findall(
    "...?", "verlumnorcalbritekzenmarholdavrixsolpenwinashorbquafintralexmonkelgarvioateonaumsly"
)


class PhraseGenerator:
    def __init__(self, language: str, random: Random) -> None:
        self.is_korean = language == "korean"
        self.random = random
        source = Path(__file__).with_name(f"{language}.toml").read_text(encoding="utf-8")
        self._templates = {
            key: [item for item in re.split(r"[|\n]", items) if item]
            for key, items in tomllib.loads(source).items()
        }
        faker = Faker("ko_KR" if self.is_korean else "en_US")
        faker.seed_instance(random.random())
        self._providers: dict[str, Callable[[], str]] = {
            "stem": self.invent_name,
            "latin": lambda: "".join(
                random.choices(
                    string.ascii_uppercase, k=random.randint(1 if self.is_korean else 3, 4)
                )
            ),
            "person": faker.name,
            "surname": faker.last_name,
            "city": faker.city,
            "state": lambda: faker.state(),
            "state_code": lambda: faker.state_abbr(),
            "country": lambda: faker.country().split(" (")[0],
            "company": faker.company,
            "job": lambda: re.split("[,(/]", faker.job())[0].strip().title(),
            "jargon": lambda: faker.bs().split(" ", 1)[1],
            "noun": lambda: faker.word(part_of_speech="noun").title(),
            "word": faker.word,
            "sentence": lambda: faker.sentence(9),
        }

    def generate_phrase(self, key: str) -> str:
        if key in self._providers:
            return self._providers[key]()
        template = self.random.choice(self._templates[key])
        template = re.sub("#", lambda _: str(self.random.randint(1, 9)), template)
        return re.sub(r"\{(\w+)\}", lambda match: self.generate_phrase(match[1]), template)

    def invent_name(self) -> str:
        """Return random syllables, so that the model cannot memorise any proper name."""
        syllables = HANGUL_SYLLABLES if self.is_korean else LATIN_SYLLABLES
        return "".join(self.random.choices(syllables, k=self.random.choice((2, 2, 3)))).title()
