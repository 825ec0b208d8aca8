"""Seeds the seeker's reading list, and other readers' ratings, opens and a broken-link report."""

from datetime import timedelta
from random import Random
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeededAccounts, build_user
from hayani.core.clock import get_current_time
from hayani.core.settings import Language
from hayani.ebooks.models import (
    BrokenLinkReport,
    EbookPick,
    ReadingListEntry,
    ReadingNote,
    ReadingStatus,
)
from hayani.ebooks.starter_content import load_ids_by_starter_key

RANDOM_SEED = 5
READER_COUNT = 12
RATINGS_PER_READER = 7

# Starter key, status, progress and rating, most recently read first.
SEEKER_ENTRIES = [
    ("periodontal_care", ReadingStatus.READING, 40, None),
    ("infection_prevention_summary", ReadingStatus.FINISHED, 80, 5),
    ("claims_guide", ReadingStatus.READING, 15, None),
    ("osteonecrosis", ReadingStatus.WANT_TO_READ, 0, None),
    ("histology_embryology", ReadingStatus.WANT_TO_READ, 0, None),
]
SEEKER_NOTES = {
    "ko": [
        ("리콜 때 출혈 부위를 지난번 차트와 나란히 보여 드리기. 월요일부터 해 보자.", 42),
        ("문진표에 흡연, 당뇨 질문이 있는지 실장님과 확인하기", None),
    ],
    "en": [
        ("At recall, show bleeding sites next to the previous chart. Try it from Monday.", 42),
        ("Check with our manager that the history form asks about smoking and diabetes.", None),
    ],
}


async def seed_seeker_reading_list(
    session: AsyncSession, user_id: UUID, ids_by_key: dict[str, UUID], locale: Language
) -> None:
    now = get_current_time()
    for index, (key, status, progress_percent, rating) in enumerate(SEEKER_ENTRIES):
        updated_at = now - timedelta(days=index)
        session.add(
            ReadingListEntry(
                user_id=user_id,
                ebook_id=ids_by_key[key],
                status=status,
                partial_progress_percent=progress_percent,
                rating=rating,
                finished_at=updated_at if status == ReadingStatus.FINISHED else None,
                updated_at=updated_at,
            )
        )
    await session.flush()
    session.add_all(
        ReadingNote(
            user_id=user_id,
            ebook_id=ids_by_key["periodontal_care"],
            id=f"note-{index}",
            text=text,
            page=page,
            created_at=now - timedelta(days=index * 2, hours=3),
        )
        for index, (text, page) in enumerate(SEEKER_NOTES[locale])
    )


async def seed_area(session: AsyncSession, accounts: SeededAccounts, locale: Language) -> None:
    random = Random(RANDOM_SEED)
    ids_by_key = await load_ids_by_starter_key(session)
    await seed_seeker_reading_list(session, accounts.seeker.id, ids_by_key, locale)

    readers = [build_user(locale) for _ in range(READER_COUNT)]
    session.add_all(readers)
    await session.flush()
    session.add_all(
        ReadingListEntry(
            user_id=reader.id,
            ebook_id=ids_by_key[key],
            status=ReadingStatus.FINISHED,
            rating=random.choice([3, 4, 4, 5, 5, 5]),
            finished_at=get_current_time(),
        )
        for reader in readers
        for key in random.sample(sorted(ids_by_key), RATINGS_PER_READER)
    )
    session.add(BrokenLinkReport(ebook_id=ids_by_key["oral_health_care"], user_id=readers[0].id))
    await session.execute(
        update(EbookPick),
        [
            {"id": ids_by_key[key], "open_count": random.randint(12, 90)}
            for key in sorted(ids_by_key)
        ],
    )
