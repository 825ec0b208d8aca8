"""Neutral nicknames that reveal nothing about their owner."""

import random

from hayani.core.settings import Language

ADJECTIVES = {
    "ko": ["반짝이는", "상쾌한", "다정한", "꼼꼼한", "든든한", "포근한", "명랑한", "차분한"],
    "en": ["mint", "sunny", "gentle", "bright", "calm", "merry", "brave", "cosy"],
}
NOUNS = {
    "ko": ["칫솔", "치실", "미러", "어금니", "앞니", "민트", "구름", "새싹"],
    "en": ["floss", "brush", "mirror", "molar", "smile", "pearl", "cloud", "sprout"],
}


def generate_nickname(language: Language) -> str:
    adjective = random.choice(ADJECTIVES[language])
    noun = random.choice(NOUNS[language])
    return f"{adjective}{noun}{random.randint(100, 999)}"
