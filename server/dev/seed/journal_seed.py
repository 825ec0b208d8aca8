"""Five weeks of model-written entries and goals, and a character, for the seeker login."""

import json
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from uuid import UUID

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeededAccounts
from hayani.character.models import Character
from hayani.core.clock import get_current_time, get_kst_date
from hayani.core.orm import JsonObject
from hayani.core.settings import Language
from hayani.journal.content import (
    DailyGoalContent,
    EntryContent,
    GoalStatus,
    ProjectCheckpoint,
    ProjectContent,
    StickerPlacement,
)
from hayani.journal.mutations import write_content
from hayani.media.models import MediaPurpose
from hayani.media.service import store_media

CONTENT_PATH = Path(__file__).with_name("journal_content.json")
STICKER_PLACEHOLDER = "{}"
GOAL_DAY_COUNT = 14
# Sky, far hill and near hill.
LANDSCAPE_PALETTES = [
    ("#FFD9B8", "#EEAB87", "#E38D6B"),
    ("#CDE8F6", "#8FCBBB", "#62B699"),
    ("#E6DEFF", "#B9A8F5", "#8F7BDB"),
    ("#FFE9EE", "#8CC4FF", "#5E9FE3"),
]


def draw_landscape(sky_color: str, far_color: str, near_color: str) -> bytes:
    image = Image.new("RGB", (1200, 1200), sky_color)
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((620, 260, 860, 500), fill="#FFFBF5")
    canvas.ellipse((-400, 660, 860, 1700), fill=far_color)
    canvas.ellipse((100, 860, 1900, 1800), fill=near_color)
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()


async def store_photos(session: AsyncSession, photo_count: int, owner_id: UUID) -> list[UUID]:
    keys = []
    for palette in LANDSCAPE_PALETTES[:photo_count]:
        media_file = await store_media(
            session, draw_landscape(*palette), purpose=MediaPurpose.PHOTO, owner_id=owner_id
        )
        keys.append(media_file.key)
    return keys


def build_entry(template: JsonObject, photo_keys: list[UUID], locale: Language) -> EntryContent:
    days_ago = template["daysAgo"]
    created_at = get_current_time() - timedelta(days=days_ago, minutes=days_ago * 17 % 60)
    prefix, suffix = template[locale].split(STICKER_PLACEHOLDER)
    return EntryContent(
        kind="entry",
        date=get_kst_date(created_at),
        text=prefix + suffix,
        mood=template["mood"],
        photo_keys=photo_keys,
        stickers=[StickerPlacement(id=template["sticker"], offset=len(prefix))],
        created_at=created_at,
        updated_at=created_at,
    )


def build_daily_goals(templates: list[JsonObject], locale: Language) -> list[DailyGoalContent]:
    return [
        DailyGoalContent(
            kind="daily",
            title=template[locale],
            date=get_kst_date() - timedelta(days=days_ago),
            status=GoalStatus.OPEN if (days_ago + index) % 4 == 2 else GoalStatus.DONE,
            created_at=get_current_time() - timedelta(days=days_ago, seconds=-index),
        )
        for days_ago in range(GOAL_DAY_COUNT)
        for index, template in enumerate(templates)
    ]


def build_project(template: JsonObject, locale: Language) -> ProjectContent:
    return ProjectContent(
        kind="project",
        title=template["title"][locale],
        deadline=get_kst_date() + timedelta(days=3),
        checkpoints=[
            ProjectCheckpoint(id=f"checkpoint-{index}", title=item[locale], done=item["done"])
            for index, item in enumerate(template["checkpoints"])
        ],
        touches=[get_kst_date() - timedelta(days=days_ago) for days_ago in (8, 5, 4, 2, 1)],
        status=GoalStatus.OPEN,
        created_at=get_current_time() - timedelta(days=33),
    )


async def seed_area(session: AsyncSession, accounts: SeededAccounts, locale: Language) -> None:
    user_id = accounts.seeker.id
    templates = json.loads(CONTENT_PATH.read_text(encoding="utf-8"))
    entries = [
        build_entry(template, await store_photos(session, template["photoCount"], user_id), locale)
        for template in templates["entries"]
    ]
    daily_goals = build_daily_goals(templates["dailyGoals"], locale)
    project = build_project(templates["project"], locale)
    for index, content in enumerate([*entries, *daily_goals, project]):
        await write_content(session, f"seed-{index}", content, user_id=user_id)
    session.add(Character(user_id=user_id, hunger=70, affection=85))
