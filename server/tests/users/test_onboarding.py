from tests.support.users import build_auth_headers, create_user

ANSWERS = {
    "role": "seeker",
    "occupation": "hygienist",
    "region": "11440",
    "language": "ko",
    "acceptsTerms": True,
}


async def submit_onboarding(client, user=None, **overrides):
    user = user or await create_user(onboarded_at=None, nickname="")
    return await client.post(
        "/users/me/onboarding", json=ANSWERS | overrides, headers=build_auth_headers(user)
    )


async def test_onboarding_completes_the_profile(client):
    user = (await submit_onboarding(client, role="recruiter")).json()

    assert (user["isOnboarded"], user["role"], user["region"]) == (True, "recruiter", "11440")
    assert user["nickname"] != ""


async def test_location_is_rounded_to_three_decimals(client):
    user = (await submit_onboarding(client, location={"lat": 37.55678, "lng": 126.92341})).json()

    assert (user["lat"], user["lng"]) == (37.557, 126.923)


async def test_admin_role_is_refused(client):
    response = await submit_onboarding(client, role="admin")

    assert list(response.json()["fields"]) == ["role"]


async def test_province_is_refused_as_region(client):
    response = await submit_onboarding(client, region="11")

    assert response.json()["fields"] == {"region": {"code": "unknown_region"}}


async def test_repeated_onboarding_cannot_change_the_role(client):
    response = await submit_onboarding(client, await create_user(), role="recruiter")

    assert response.json()["role"] == "seeker"


async def test_postings_require_onboarding(client):
    user = await create_user(onboarded_at=None)

    response = await client.get("/postings", headers=build_auth_headers(user))

    assert response.json()["code"] == "onboarding_required"
