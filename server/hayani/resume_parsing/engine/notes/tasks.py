"""Turns the spoken phrasing that remains in a note into tidy duties and skills."""

import re
from itertools import pairwise

from hayani.resume_parsing.engine.findings import Finding
from hayani.resume_parsing.engine.notes.entries import NOT_EMPLOYMENT, EntryList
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
    r"|\b(?:never|not|no)\b|n't|cannot"
)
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
        text = note.unclaimed_text[start:end]
        is_under_skill_heading = bool(HEADING_LINE.fullmatch(text)) or (
            is_under_skill_heading and MASK not in text
        )
        if NEGATION.search(text) or (NOT_EMPLOYMENT.search(text) and MASK not in text):
            continue
        is_ability = is_under_skill_heading or bool(ABILITY.search(text))
        is_activity = bool(ACTIVITY.search(text))
        tasks = extract_tasks(text, is_announced=is_ability or is_activity)
        if not tasks:
            continue
        first_index = start + max(text.find(tasks[0].split()[0]), 0)
        last_index = start + len(text.rstrip(f"{MASK} \n"))
        mention = Mention(
            MentionKind.IGNORED, first_index, last_index, note.text[first_index:last_index]
        )
        entry, separation = entry_list.find_owner(
            mention, False if is_activity else None, lambda _: False
        )
        is_sub_item = separation == Boundary.LINE and text.lstrip().startswith(
            ("-", "·", "•", "(", "*", ":")
        )
        is_tied = is_activity or is_sub_item or separation < Boundary.LINE
        if entry and not entry.is_education and is_tied and not is_ability:
            entry.duties = ", ".join(filter(None, [entry.duties, *tasks]))
            entry_list.quote_mention(entry, mention)
        else:
            items = split_adjacent_skills(tasks[0]) if len(tasks) == 1 else tasks
            skills += [Finding(item, mention.value) for item in items if is_skill(item)]
    return skills


def list_task_units(entry_list: EntryList) -> list[tuple[int, int]]:
    """Return the span of each clause, divided again at each employer, school and caption."""
    note = entry_list.note
    indexes = {0, *(anchor.start for anchor in entry_list.entries)}
    indexes |= {
        match.start()
        for match in re.finditer(
            r"특기(?=[는:\s])|(?<![가-힣 ])스킬| 스킬[은:]|[Ss]kills:|희망", note.text
        )
    }
    index = 0
    while index < len(note.text):
        index = note.find_unit(index)[1]
        indexes.add(index)
    return list(pairwise(sorted(indexes)))
