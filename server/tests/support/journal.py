from uuid import uuid4

from tests.support.users import build_auth_headers

CREATED_AT = "2027-01-09T09:52:00Z"


def build_entry(**overrides):
    return {
        "kind": "entry",
        "date": "2027-01-09",
        "text": "original",
        "mood": "😊",
        "photoKeys": [],
        "stickers": [],
        "createdAt": CREATED_AT,
        "updatedAt": CREATED_AT,
    } | overrides


def build_project(**overrides):
    return {
        "kind": "project",
        "title": "Claims exam",
        "deadline": "2027-01-12",
        "checkpoints": [],
        "touches": [],
        "status": "open",
        "createdAt": CREATED_AT,
    } | overrides


def build_mutation(base, content, **overrides):
    mutation = {"mutationId": uuid4().hex, "recordId": "record", "base": base, "content": content}
    return mutation | overrides


async def send_mutations(client, user, *mutations, since_revision=0):
    response = await client.post(
        "/journal/sync",
        json={"sinceRevision": since_revision, "mutations": mutations},
        headers=build_auth_headers(user),
    )
    return response.raise_for_status().json()


def list_contents(response):
    return [record["content"] for record in response["records"] if record["content"]]


def list_texts(response):
    return sorted(content["text"] for content in list_contents(response))
