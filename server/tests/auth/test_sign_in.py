import pytest

from rosella.auth import codes
from rosella.models.credentials import SignInCode
from rosella.settings import get_settings
from tests.factories import create_organisation, create_user, parse_local_time
from tests.helpers import get_error, list_alert_kinds, list_records, set_time

EMAIL = "mia.rossi@example.org"


@pytest.fixture
def request_code(anonymous_client, sent_emails):
    def request_and_read_code(email=EMAIL):
        assert anonymous_client.post("/auth/request-code", json={"email": email}).status_code == 204
        return sent_emails[-1].subject[:6]

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, email=EMAIL, **fields: anonymous_client.post(
        "/auth/verify", json={"email": email, "code": code, **fields}
    )


@pytest.fixture
def sign_up(anonymous_client):
    defaults = {
        "name": "Sunrise Care",
        "timeZone": "Australia/Perth",
        "coordinatorName": "Mia Rossi",
        "email": EMAIL,
    }
    return lambda code, **fields: anonymous_client.post(
        "/organisations", json={**defaults, "code": code, **fields}
    )


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_gives_a_working_token(anonymous_client, worker, request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["user"]["id"] == worker.id


def test_email_case_and_leading_zeros_survive_invite_and_sign_in(
    coordinator_client, request_code, verify_code, monkeypatch
):
    monkeypatch.setattr(codes.secrets, "randbelow", lambda _limit: 4217)
    body = {"name": "Worker A", "email": "Worker.A@Example.com ", "role": "worker", "active": True}
    user_id = coordinator_client.post("/users", json=body).json["id"]
    request_code("worker.a@example.com")

    assert verify_code("004217", "worker.a@example.com").json["user"]["id"] == user_id


def test_known_and_unknown_addresses_get_the_same_answer(anonymous_client, worker):
    responses = [
        anonymous_client.post("/auth/request-code", json={"email": email})
        for email in (EMAIL, "x@example.org")
    ]

    assert [(response.status_code, response.data) for response in responses] == [(204, b""), (204, b"")]


def test_code_is_stored_only_as_a_keyed_hash(request_code):
    code = request_code()

    assert [row.code_hash for row in list_records(SignInCode)] == [codes.hash_code(EMAIL, code)]


@pytest.mark.parametrize(
    ("local_time", "expected_status"), [("2027-03-08 08:09:59", 200), ("2027-03-08 08:10", 401)]
)
def test_code_lasts_10_minutes(worker, request_code, verify_code, local_time, expected_status):
    code = request_code()
    set_time(local_time)

    assert verify_code(code).status_code == expected_status


def test_code_of_another_address_is_refused(worker, request_code, verify_code):
    assert get_error(verify_code(request_code("x@example.org"))) == (401, "invalid_code")


def test_first_code_works_after_a_resend(worker, request_code, verify_code):
    first_code = request_code()
    request_code()

    assert verify_code(first_code).status_code == 200


def test_sign_in_consumes_both_codes(worker, request_code, verify_code):
    both_codes = [request_code(), request_code()]
    verify_code(both_codes[0])

    assert [verify_code(code).status_code for code in both_codes] == [401, 401]


def test_sixth_request_in_15_minutes_is_refused(anonymous_client):
    statuses = [
        anonymous_client.post("/auth/request-code", json={"email": EMAIL}).status_code for _ in range(6)
    ]

    assert statuses == [204] * 5 + [429]


def test_five_wrong_attempts_block_even_a_resent_code(worker, request_code, verify_code):
    wrong_code = get_other_code(request_code())
    for _ in range(5):
        verify_code(wrong_code)

    assert get_error(verify_code(request_code())) == (429, "rate_limited")


def test_block_ends_after_15_minutes(worker, request_code, verify_code):
    for _ in range(5):
        verify_code("000000")
    set_time("2027-03-08 08:15")

    assert verify_code(request_code()).status_code == 200


def test_twenty_wrong_attempts_block_the_address_for_a_day(worker, request_code, verify_code):
    for attempt_index in range(20):
        set_time(f"2027-03-08 {10 + attempt_index // 5}:00")
        verify_code("000000")
    set_time("2027-03-09 09:00")

    assert verify_code(request_code()).json["details"] == {"isDailyLimit": True}


def test_pending_user_causes_one_activation_alert(coordinator, request_code, verify_code):
    create_user("Mia Rossi", active=False)
    code = request_code()

    errors = [get_error(verify_code(code)) for _ in range(2)]

    assert errors == [(403, "account_not_linked")] * 2
    assert list_alert_kinds(coordinator) == ["activation_requested"]


def test_same_code_works_after_activation(coordinator_client, request_code, verify_code):
    user = create_user("Mia Rossi", active=False)
    code = request_code()
    verify_code(code)
    coordinator_client.post(f"/users/{user.id}/activate")

    assert verify_code(code).status_code == 200


def test_uninvited_address_is_not_linked(request_code, verify_code):
    assert verify_code(request_code()).json["details"] == {"status": "not_invited"}


def test_member_of_two_organisations_must_choose(worker, request_code, verify_code):
    create_user("Mia Rossi", organisation=create_organisation("Harbour Care"))

    response = verify_code(request_code())

    assert get_error(response) == (409, "organisation_required")
    assert [item["name"] for item in response.json["details"]["organisations"]] == [
        "Inner West Support",
        "Harbour Care",
    ]


def test_chosen_organisation_is_signed_in_to(worker, request_code, verify_code):
    membership = create_user("Mia Rossi", organisation=create_organisation("Harbour Care"))

    assert verify_code(request_code(), orgId=membership.org_id).json["organisation"]["name"] == "Harbour Care"


def test_deactivated_membership_is_not_offered(worker, request_code, verify_code):
    deactivated_at = parse_local_time("2027-02-01 09:00")
    create_user(
        "Mia Rossi",
        organisation=create_organisation("Harbour Care"),
        active=False,
        deactivated_at=deactivated_at,
    )

    assert verify_code(request_code()).json["user"]["id"] == worker.id


def test_creator_of_an_organisation_is_its_coordinator(request_code, sign_up):
    response = sign_up(request_code())

    assert (response.status_code, response.json["user"]["role"]) == (201, "coordinator")


def test_state_is_preset_from_the_time_zone(request_code, sign_up):
    assert sign_up(request_code()).json["organisation"]["state"] == "WA"


def test_creating_an_organisation_needs_a_valid_code(sign_up):
    assert get_error(sign_up("000000")) == (401, "invalid_code")


def test_unknown_time_zone_is_refused(request_code, sign_up):
    assert list(sign_up(request_code(), timeZone="../Mars").json["details"]["fields"]) == ["timeZone"]


def test_setting_closes_the_creation_of_organisations(request_code, sign_up):
    get_settings().allow_new_organisations = False

    assert get_error(sign_up(request_code())) == (403, "new_organisations_closed")
