import io

import pytest
import typer

from hayani.users.commands import change_role
from hayani.users.models import Role, User
from tests.support.career import create_clinic
from tests.support.database import fetch_rows
from tests.support.users import create_admin, create_recruiter, create_user


async def list_admin_ids():
    return [user.id for user in await fetch_rows(User, role=Role.ADMIN)]


@pytest.mark.parametrize("identifier", ["상쾌한치실204", "Minji@Example.com", "{user_id}"])
async def test_grant_finds_the_user_by_nickname_email_or_id(database, identifier):
    await create_user()
    user = await create_user(nickname="상쾌한치실204", email="minji@example.com")

    await change_role(identifier.format(user_id=user.id), Role.ADMIN, is_confirmed=True)

    assert await list_admin_ids() == [user.id]


async def test_a_shared_nickname_lists_the_ids_and_grants_nothing(database):
    first, second = await create_user(nickname="molar"), await create_user(nickname="molar")

    with pytest.raises(SystemExit, match=f"(?s){first.id}.*{second.id}"):
        await change_role("molar", Role.ADMIN, is_confirmed=True)

    assert await list_admin_ids() == []


@pytest.mark.parametrize("identifier", ["nobody", " "])
async def test_an_unknown_or_blank_identifier_is_refused(database, identifier):
    await create_user(nickname="")

    with pytest.raises(SystemExit, match="No user has"):
        await change_role(identifier, Role.ADMIN, is_confirmed=True)


async def test_declining_the_prompt_grants_nothing(database, monkeypatch):
    user = await create_user()
    monkeypatch.setattr("sys.stdin", io.StringIO("n\n"))

    with pytest.raises(typer.Abort):
        await change_role(str(user.id), Role.ADMIN, is_confirmed=False)

    assert await list_admin_ids() == []


async def test_the_recruiter_of_a_clinic_is_refused(database):
    recruiter = await create_recruiter()
    await create_clinic(recruiter)

    with pytest.raises(SystemExit, match="manages a clinic"):
        await change_role(str(recruiter.id), Role.ADMIN, is_confirmed=True)


async def test_revoke_removes_the_role(database):
    admin = await create_admin()

    await change_role(str(admin.id), Role.SEEKER, is_confirmed=True)

    assert await list_admin_ids() == []
