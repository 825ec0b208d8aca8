"""Attaches the majors and job titles of a note to its entries."""

import re

from hayani.resume_parsing.engine.findings import Entry
from hayani.resume_parsing.engine.notes.entries import (
    FILLED_PENALTY,
    INTENTION,
    WORK_VERB,
    EntryList,
)
from hayani.resume_parsing.engine.notes.mentions import Boundary, Mention, MentionKind
from hayani.resume_parsing.engine.vocabulary.terms import CONTRACT_RANK, KOREAN_OCCUPATION

OCCUPATION = re.compile(
    rf"{KOREAN_OCCUPATION}|(?:registered )?(?:dental )?(?:hygienist|assistant|technician)|rdh",
    re.IGNORECASE,
)
VAGUE_TITLE = re.compile("알바|아르바이트|파트타임|직원")
PROMOTION = re.compile("지금은|현재는|승진|promoted")
STUDY_VERB = re.compile("졸|나[왔오]|학년|재학|전공|다[니녀]")
CREDENTIAL = re.compile(r" ?(?:면허|국시|국가|시험|licen|(?P<certificate>자격|학원))")


def attach_majors(entry_list: EntryList) -> None:
    for mention in entry_list.note.list_mentions(MentionKind.MAJOR):
        entry, separation = entry_list.find_owner(mention, True, lambda entry: entry.title)
        if entry is None and STUDY_VERB.search(entry_list.note.get_text_after(mention)):
            entry_list.add_entry(mention, Entry(is_education=True, title=mention.value))
        elif entry and separation < FILLED_PENALTY:
            set_title(entry_list, entry, mention)


def attach_roles(entry_list: EntryList) -> None:
    """Give each job the title stated for it, or else the occupation that the writer states."""
    note = entry_list.note
    occupations = []
    for mention in note.list_mentions(MentionKind.ROLE):
        before, after = note.get_text_before(mention), note.get_text_after(mention)
        is_promotion = PROMOTION.search(before + after)
        entry, separation = entry_list.find_owner(
            mention, False, (lambda _: False) if is_promotion else has_rank
        )
        is_remote = separation >= Boundary.CLAUSE
        if is_remote and INTENTION.search(before[-20:] + after[:12]):
            continue
        credential, is_occupation = CREDENTIAL.match(after), OCCUPATION.fullmatch(mention.value)
        if is_occupation and not (credential and credential["certificate"]):
            occupations.append(mention)
        describes_job = re.match("으?로|이?[였었]", after) or re.search(
            r"\bw?as (?:an? |the )?$", before
        )
        if credential or (
            is_occupation and is_remote and (not describes_job or (entry and entry.title))
        ):
            continue
        if entry is None and describes_job and WORK_VERB.search(before + after):
            entry_list.add_entry(mention, Entry(title=mention.value))
        elif (
            entry
            and separation < FILLED_PENALTY
            and not (entry.title and VAGUE_TITLE.fullmatch(mention.value))
        ):
            set_title(entry_list, entry, mention)
    if occupations:
        apply_occupations(entry_list, occupations)
    apply_contracts(entry_list)


def apply_contracts(entry_list: EntryList) -> None:
    for mention in entry_list.note.claim_matches(MentionKind.ROLE, re.compile(CONTRACT_RANK)):
        entry, separation = entry_list.find_owner(mention, False, lambda entry: entry.title)
        if entry and separation < Boundary.CLAUSE:
            set_title(entry_list, entry, mention)


def apply_occupations(entry_list: EntryList, occupations: list[Mention]) -> None:
    for anchor, entry in entry_list.entries.items():
        if not entry.is_education and not entry.title:
            earlier = [mention for mention in occupations if mention.start < anchor.start]
            set_title(entry_list, entry, earlier[-1] if earlier else occupations[0])


def set_title(entry_list: EntryList, entry: Entry, mention: Mention) -> None:
    entry.title = mention.value
    entry_list.quote_mention(entry, mention)


def has_rank(entry: Entry) -> bool:
    """A rank is final. An occupation or a vague title can still be replaced."""
    title = entry.title
    return bool(title and not OCCUPATION.fullmatch(title) and not VAGUE_TITLE.fullmatch(title))
