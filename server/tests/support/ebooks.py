"""Factories and requests for e-books and reading lists."""

from hayani.ebooks.admin_schemas import EbookRequest
from hayani.ebooks.admin_service import apply_request
from hayani.ebooks.models import EbookCollection, EbookPick, ReadingListEntry, ReadingStatus
from tests.support.database import insert_row
from tests.support.users import build_auth_headers


def build_ebook_body(**overrides):
    """Return the JSON body of a published pick. overrides use the API's camelCase names."""
    return {
        "title": "Periodontal Care",
        "author": "Kim Minji",
        "publisher": "Molar Press",
        "summary": "From screening to recall.",
        "url": "https://www.books.example/perio",
        "topic": "periodontics",
        "level": "beginner",
        "language": "en",
        "isFree": True,
        "isPublished": True,
    } | overrides


async def create_ebook(**overrides):
    ebook = EbookPick()
    apply_request(ebook, EbookRequest.model_validate(build_ebook_body(**overrides)))
    return await insert_row(ebook)


async def create_entry(user, ebook, status=ReadingStatus.READING, **fields):
    return await insert_row(
        ReadingListEntry(user_id=user.id, ebook_id=ebook.id, status=status, **fields)
    )


async def create_collection(title, ebooks, sort_index=0):
    ebook_ids = [ebook.id for ebook in ebooks]
    return await insert_row(
        EbookCollection(title=title, description="", ebook_ids=ebook_ids, sort_index=sort_index)
    )


def list_titles(items):
    return [item["title"] for item in items]


class UserClient:
    """Sends requests as one user."""

    def __init__(self, client, user):
        self.client = client
        self.user = user

    async def send_request(self, method, path, body=None):
        headers = build_auth_headers(self.user)
        return await self.client.request(method, path, json=body, headers=headers)

    async def get_json(self, path):
        return (await self.send_request("GET", path)).raise_for_status().json()
