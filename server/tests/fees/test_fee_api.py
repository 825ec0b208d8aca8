import pytest

from hayani.core.database import open_transaction
from hayani.fees.models import FeeItem
from hayani.fees.starter_content import import_content
from tests.support.database import fetch_rows
from tests.support.users import create_admin, create_user, sign_in_client

SCALING_ROW = {
    "code": "U2233",
    "name": "치석제거",
    "tier": "clinic",
    "amountKrw": 43950,
    "effectiveFrom": "2026-01-01",
}


@pytest.fixture(autouse=True)
async def admin(client):
    return sign_in_client(client, await create_admin())


async def post_item(client, **overrides):
    return (await client.post("/admin/fee-items", json=SCALING_ROW | overrides)).json()


async def post_table(client, *lines, path="/admin/fee-imports"):
    content = "\n".join(["code,name,tier,amount_krw,effective_from", *lines]).encode()
    return (await client.post(path, files={"file": ("fees.csv", content)})).json()


async def get_procedures(client):
    return {each["code"]: each for each in (await client.get("/fees")).json()["procedures"]}


async def import_starter_fees():
    async with open_transaction() as session:
        return await import_content(session, locale="ko", publish=False)


async def test_starter_table_groups_688_rows_into_230_procedures(client):
    assert await import_starter_fees() == 688
    assert len(await get_procedures(client)) == 230


async def test_starter_rates_have_tier_codes_and_end_with_2026(client):
    await import_starter_fees()

    rates = (await get_procedures(client))["AA100"]["rates"]

    assert {tuple(rate.values()) for rate in rates} == {
        ("AA100", "clinic", 16840, "2026-01-01", "2026-12-31"),
        ("AA109", "hospital", 18120, "2026-01-01", "2026-12-31"),
        ("AA156", "general", 19470, "2026-01-01", "2026-12-31"),
    }


async def test_starter_import_keeps_an_admins_amount(client):
    await post_item(client, amountKrw=44000)

    await import_starter_fees()

    [item] = await fetch_rows(FeeItem, code="U2233", tier="clinic")
    assert item.amount_krw == 44000


async def test_table_holds_upcoming_latest_and_previous_rates(client):
    for year in [2023, 2098, 2025, 2024]:
        await post_item(client, effectiveFrom=f"{year}-01-01")

    rates = (await get_procedures(client))["U2233"]["rates"]

    assert [rate["effectiveFrom"] for rate in rates] == ["2098-01-01", "2025-01-01", "2024-01-01"]


async def test_favorites_belong_to_one_user(client):
    await post_item(client)
    await post_item(client, code="U2232")
    await client.put("/favorite-fees/U2232")
    sign_in_client(client, await create_user())

    await client.put("/favorite-fees/U2233")

    assert (await client.get("/favorite-fees")).json() == {"procedureCodes": ["U2233"]}


async def test_removed_favorite_leaves_the_list(client):
    await post_item(client)
    await client.put("/favorite-fees/U2233")

    await client.delete("/favorite-fees/U2233")

    assert (await client.get("/favorite-fees")).json() == {"procedureCodes": []}


async def test_new_row_cannot_repeat_a_key(client):
    await post_item(client)

    assert (await post_item(client, code="u2233", amountKrw=1))["code"] == "duplicate_fee"


async def test_edited_row_cannot_take_another_rows_date(client):
    await post_item(client)
    item = await post_item(client, effectiveFrom="2027-01-01")

    response = await client.put(f"/admin/fee-items/{item['id']}", json=SCALING_ROW)

    assert response.json()["code"] == "duplicate_fee"


async def test_code_of_another_tier_is_refused(client):
    response = await post_item(client, code="AA100", tier="hospital")

    assert response["fields"]["tier"]["code"] == "tier_mismatch"


async def test_deleting_the_last_row_deletes_the_procedure(client):
    item = await post_item(client)
    await client.put("/favorite-fees/U2233")

    await client.delete(f"/admin/fee-items/{item['id']}")

    assert await get_procedures(client) == {}


async def test_preview_classifies_rows(client):
    await post_item(client)
    await post_item(client, tier="hospital")

    report = await post_table(
        client,
        "U2233,치석제거,clinic,43950,2026-01-01",
        "U2233,치석제거,hospital,44000,2026-01-01",
        "U2233,치석제거,general,36430,2026-01-01",
        "U2233,치석제거,clinic,free,2027-01-01",
        path="/admin/fee-imports/preview",
    )

    assert report["unchangedCount"] == 1
    assert [row["previousAmountKrw"] for row in report["changedRows"]] == [43950]
    assert [row["tier"] for row in report["newRows"]] == ["general"]
    assert report["problems"] == [
        {"rowNumber": 5, "column": "amount_krw", "value": "free", "code": "invalid_amount"}
    ]


async def test_preview_stores_nothing(client):
    report = await post_table(
        client, "U2233,치석제거,clinic,43950,2026-01-01", path="/admin/fee-imports/preview"
    )

    assert (report["newCount"], await fetch_rows(FeeItem)) == (1, [])


async def test_one_invalid_row_prevents_the_whole_import(client):
    response = await post_table(
        client, "U2233,치석제거,clinic,43950,2026-01-01", "U2232,치석제거,clinic,,2026-01-01"
    )

    assert response["code"] == "invalid_table"
    assert await fetch_rows(FeeItem) == []


async def test_import_replaces_a_stored_amount(client):
    await post_item(client)

    await post_table(client, "U2233,치석제거,clinic,44000,2026-01-01")

    assert [item.amount_krw for item in await fetch_rows(FeeItem)] == [44000]


async def test_imported_row_inherits_the_group_and_edited_aliases_of_its_code(client):
    await post_item(client, code="AA100")
    details = {"name": "초진", "nameEn": "", "category": "consultation", "aliases": ["첫 방문"]}
    await client.put("/admin/fee-procedures/AA100", json=details)

    await post_table(client, "AA109,초진진찰료-치과병원,hospital,18550,2027-01-01")

    [procedure] = (await get_procedures(client)).values()
    assert details.items() <= procedure.items()
    assert [rate["code"] for rate in procedure["rates"]] == ["AA109", "AA100"]


async def test_learner_cannot_import(client):
    sign_in_client(client, await create_user())

    assert (await post_table(client, "U2233,치석제거,clinic,1,2026-01-01"))["code"] == "forbidden"
