from enum import StrEnum, auto


class StudyTopic(StrEnum):
    """The subjects by which both quiz questions and e-books are classified."""

    PERIODONTICS = auto()
    PREVENTION = auto()
    INFECTION_CONTROL = auto()
    RADIOLOGY = auto()
    CLAIMS = auto()
    ANATOMY = auto()
    MATERIALS = auto()
    RESTORATIVE = auto()
    ORTHODONTICS = auto()
    PAEDIATRICS = auto()
    SURGERY = auto()
    MEDICINE = auto()
    PUBLIC_HEALTH = auto()
