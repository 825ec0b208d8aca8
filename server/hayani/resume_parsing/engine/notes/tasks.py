"""Turns the spoken phrasing that remains in a note into tidy duties and skills."""

import re
from dataclasses import replace
from itertools import pairwise

from hayani.resume_parsing.engine.findings import Entry, Finding
from hayani.resume_parsing.engine.notes.entries import INTENTION, EntryList
from hayani.resume_parsing.engine.notes.mentions import MASK, Boundary, Mention, MentionKind
from hayani.resume_parsing.engine.notes.phrases import extract_tasks, split_adjacent_skills
from hayani.resume_parsing.engine.skill_lists import is_skill

ABILITY = re.compile(
    r"가능|[할쓸룰들뜰을볼] ?(?:줄|수)|잘 ?[해하합함다봐떠만]|능숙|숙련|자신|다[루룹뤄룸]|씁니"
    r"|써[요봤봄]|쓰[고구]|사용|특기|스킬"
    r"|기술|강점|익숙|프로그램|\b(?:skill(?:s|ed)?|(?:good|great) (?:at|with)|can|proficient"
    r"|familiar|comfortable"
    r"|experienced?(?= in| with)|know|use)\b",
    re.IGNORECASE,
)
ACTIVITY = re.compile(
    r"담당|맡|업무|했|봤|[하보]고 ?있|해요|합니다|함|주로|위주"
    r"|\b(?:did|do|doing|handl\w+|responsible|duties|mostly|mainly"
    r"|in charge|where I)\b",
    re.IGNORECASE,
)
NEGATION = re.compile(
    r"못 ?[해하합함써]|안 ?[해했써]|몰라|모[르릅름]|없[어습고는음]|배우고|배울|서툴"
    r"|어려[워운]|어렵|힘들|불가"
    r"|\b(?:never|not|no)\b|n't|cannot"
)
# A closing remark on working hours, whose negation does not apply to the tasks before it.
UNAVAILABILITY = re.compile(r"[,/] ?(?:야간|주말|.요일)[^,/]*(?:불가|어려|어렵|힘들|못)[^,/]*$")
HEADING_LINE = re.compile(
    r"\W*(?:보유 ?)?(?:스킬|기술|특기|가능한? ?업무|할 ?(?:수 ?있는|줄 ?아는) ?[것거일]|skills)\W*",
    re.IGNORECASE,
)


def attach_tasks(entry_list: EntryList) -> list[Finding]:
    """Add the tasks that are tied to a job to its duties, and return the others as skills."""
    note = entry_list.note
    skills = []
    is_under_skill_heading = False
    for start, end in list_task_units(entry_list):
        text = UNAVAILABILITY.sub("", note.unclaimed_text[start:end])
        is_under_skill_heading = MASK not in text and (
            is_under_skill_heading or bool(HEADING_LINE.fullmatch(text))
        )
        tasks = extract_tasks(text, is_list=is_under_skill_heading)
        if not tasks or NEGATION.search(text) or (INTENTION.search(text) and MASK not in text):
            continue
        first_index = start + max(text.find(tasks[0].split()[0]), 0)
        last_index = start + len(text.rstrip(f"{MASK} .!\n"))
        mention = Mention(
            MentionKind.IGNORED, first_index, last_index, note.text[first_index:last_index]
        )
        is_ability = is_under_skill_heading or ABILITY.search(text)
        if job := None if is_ability else find_job(entry_list, mention, text):
            job.duties = ", ".join(filter(None, [job.duties, *tasks]))
            entry_list.quote_mention(job, mention)
        else:
            items = split_adjacent_skills(tasks[0]) if len(tasks) == 1 else tasks
            skills += [Finding(item, mention.value) for item in items if is_skill(item)]
    return skills


def find_job(entry_list: EntryList, tasks: Mention, clause: str) -> Entry | None:
    """Return the job that a verb, a list marker or the same line ties the tasks to."""
    is_activity = ACTIVITY.search(clause)
    # The clause's own ending is no boundary between the tasks and the job before them.
    first_character = replace(tasks, end=tasks.start + 1)
    entry, separation = entry_list.find_owner(
        first_character, False if is_activity else None, lambda _: False
    )
    is_sub_item = separation == Boundary.LINE and clause.lstrip().startswith(tuple("-·•(*:→ᄂ"))
    is_tied = is_activity or is_sub_item or separation < Boundary.LINE
    return entry if entry and is_tied and not entry.is_education else None


def list_task_units(entry_list: EntryList) -> list[tuple[int, int]]:
    """Return the span of each clause, divided again at each employer, school and caption."""
    note = entry_list.note
    indexes = {0, *(anchor.start for anchor in entry_list.entries)}
    indexes |= {
        match.start()
        for match in re.finditer(
            r"특기(?=[는:\s])|(?<![가-힣 ])스킬| 스킬[은:]|[Ss]kills:|희망"
            r"|(?<=[,/] )(?:사용 ?)?(?:프로그램|장비)[은는:]",
            note.text,
        )
    }
    index = 0
    while index < len(note.text):
        index = note.find_unit(index)[1]
        indexes.add(index)
    return list(pairwise(sorted(indexes)))
