"""Gives English values that a note has in lower case the capitals that a résumé needs."""

from string import capwords

from hayani.resume_parsing.engine.findings import Findings

MAX_ACRONYM_LENGTH = 3


def capitalize_findings(findings: Findings) -> None:
    if findings.name:
        findings.name = findings.name._replace(value=capitalize_name(findings.name.value))
    findings.skills = [
        skill._replace(value=capitalize_phrase(skill.value)) for skill in findings.skills
    ]
    for entry in findings.entries:
        entry.organization = entry.organization and capitalize_name(entry.organization)
        entry.title = entry.title and capitalize_phrase(entry.title)
        entry.duties = entry.duties and capitalize_phrase(entry.duties)


def capitalize_name(text: str) -> str:
    return capwords(text) if text.isascii() and text.islower() else text


def capitalize_phrase(text: str) -> str:
    """A first word with capitals of its own, such as iTero, is kept."""
    if not (text.isascii() and text.partition(" ")[0].islower()):
        return text
    return text.upper() if len(text) <= MAX_ACRONYM_LENGTH else text[0].upper() + text[1:]
