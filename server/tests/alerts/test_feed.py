from rosella.models.alert import Alert, AlertKind
from tests.factories import parse_local_time, save_record


def create_alert(user, body="A shift changed."):
    created_at = parse_local_time("2027-03-08 07:00")
    return save_record(
        Alert(
            user_id=user.id,
            kind=AlertKind.SHIFT_CHANGED,
            ref_id="shift-1",
            title="Shift changed",
            body=body,
            created_at=created_at,
        )
    )


def test_pages_give_every_alert_once_newest_first(worker, worker_client):
    for index in range(51):
        create_alert(worker, str(index))

    first_page = worker_client.get("/alerts").json
    second_page = worker_client.get("/alerts", query_string={"cursor": first_page["nextCursor"]}).json

    assert [int(item["body"]) for item in first_page["items"] + second_page["items"]] == list(
        range(50, -1, -1)
    )
    assert second_page["nextCursor"] is None


def test_malformed_cursor_is_refused(worker_client):
    assert worker_client.get("/alerts?cursor=abc").status_code == 422


def test_feed_holds_only_the_users_own_alerts(worker, coordinator_client):
    create_alert(worker)

    assert coordinator_client.get("/alerts").json == {"items": [], "nextCursor": None, "unreadCount": 0}


def test_one_alert_can_be_marked_read(worker, worker_client):
    alerts = [create_alert(worker), create_alert(worker)]

    assert worker_client.post("/alerts/read", json={"ids": [alerts[0].id]}).json == {"unreadCount": 1}


def test_marking_all_read_leaves_other_users_alerts(coordinator, worker, worker_client):
    alerts = [create_alert(worker), create_alert(worker), create_alert(coordinator)]

    worker_client.post("/alerts/read")

    assert [alert.read for alert in alerts] == [True, True, False]
