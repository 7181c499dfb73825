"""One valid request for each route. They succeed when sent once each, in order."""

from collections.abc import Iterator
from functools import partial

from dev.synthetic.requests import ApiRequest
from dev.synthetic.scenario import SIGN_IN_CODE, Scenario, build_photo

# A shift that is created with a worker has had two changes.
NEW_SHIFT_VERSION = 2


class ExampleRequests:
    def __init__(self, scenario: Scenario) -> None:
        self.scenario = scenario
        self.as_anyone = partial(ApiRequest, None)
        self.as_coordinator = partial(ApiRequest, scenario.coordinator_token)
        self.as_worker = partial(ApiRequest, scenario.worker_token)
        self.last_fortnight = {"from": scenario.format_date(-14), "to": scenario.format_date(-1)}

    def __iter__(self) -> Iterator[ApiRequest]:
        yield from self.list_shift_requests()
        yield from self.list_cover_requests()
        yield from self.list_timesheet_requests()
        yield from self.list_case_note_requests()
        yield from self.list_incident_requests()
        yield from self.list_people_requests()
        yield from self.list_account_requests()

    def list_shift_requests(self) -> Iterator[ApiRequest]:
        scenario = self.scenario
        shift = {"shift_id": scenario.future_shift_ids[0]}
        series = {"series_id": scenario.series_id}
        from_shift = {"fromShiftId": scenario.series_shift["id"]}
        yield self.as_coordinator(
            "GET /shifts", query={"from": scenario.format_date(-3), "to": scenario.format_date(3)}
        )
        yield self.as_coordinator("POST /shifts", body=scenario.build_shift_body(6))
        yield self.as_worker("GET /shifts/{shift_id}", shift)
        yield self.as_coordinator(
            "PATCH /shifts/{shift_id}",
            shift,
            body={
                "version": NEW_SHIFT_VERSION,
                "workerId": scenario.colleague_id,
                "participantId": scenario.other_participant_id,
            },
        )
        yield self.as_coordinator("GET /shifts/{shift_id}/history", shift)
        yield self.as_coordinator("POST /shifts/{shift_id}/cancel", shift)
        yield self.as_coordinator("DELETE /shifts/{shift_id}", {"shift_id": scenario.future_shift_ids[1]})
        yield self.as_worker(
            "POST /clock-events",
            body=scenario.build_clock_body(scenario.current_shift_id, "in", scenario.format_instant(0, 6)),
        )
        preview_body = {
            name: value for name, value in scenario.build_series_body(120).items() if name != "participantId"
        }
        yield self.as_coordinator("POST /shift-series/preview", body=preview_body)
        yield self.as_coordinator("POST /shift-series", body=scenario.build_series_body(120))
        yield self.as_coordinator(
            "PATCH /shift-series/{series_id}",
            series,
            body={**from_shift, "version": NEW_SHIFT_VERSION, "workerId": scenario.colleague_id},
        )
        yield self.as_coordinator(
            "POST /shift-series/{series_id}/extend", series, body={"untilDate": scenario.format_date(200)}
        )
        yield self.as_coordinator("POST /shift-series/{series_id}/cancel", series, body=from_shift)

    def list_cover_requests(self) -> Iterator[ApiRequest]:
        scenario = self.scenario
        shift = {"shift_id": scenario.future_shift_ids[2]}
        worker = {"workerId": scenario.worker_id}
        time_off = {**worker, "from": scenario.format_date(6), "to": scenario.format_date(8)}
        yield self.as_coordinator(
            "GET /eligibility", query={**worker, **scenario.build_times(3), "shiftId": shift["shift_id"]}
        )
        yield self.as_worker("POST /shifts/{shift_id}/unavailable", shift, body={"reason": "illness"})
        yield self.as_coordinator("GET /cover")
        yield self.as_coordinator("GET /cover/count")
        yield self.as_coordinator("GET /shifts/{shift_id}/candidates", shift)
        yield self.as_coordinator("POST /shifts/{shift_id}/offers", shift)
        yield self.as_coordinator("GET /shifts/{shift_id}/cover", shift)
        yield self.as_worker("GET /offers")
        yield self.as_worker("POST /offers/{offer_id}/accept", {"offer_id": scenario.offer_ids[0]})
        yield self.as_worker("POST /offers/{offer_id}/decline", {"offer_id": scenario.offer_ids[1]})
        yield self.as_coordinator("GET /time-off")
        yield self.as_coordinator("GET /time-off/preview", query=time_off)
        yield self.as_coordinator("POST /time-off", body=time_off)
        yield self.as_coordinator("DELETE /time-off/{time_off_id}", {"time_off_id": scenario.time_off_id})

    def list_timesheet_requests(self) -> Iterator[ApiRequest]:
        scenario = self.scenario
        shift = {"shift_id": scenario.worked_shift_id}
        reason = {"reason": "The family confirmed the rostered times."}
        yield self.as_coordinator("GET /timesheets", query=self.last_fortnight)
        yield self.as_coordinator("GET /timesheets/{shift_id}/entries", shift)
        yield self.as_worker("PUT /timesheets/{shift_id}/kilometres", shift, body={"kilometres": 12.5})
        yield self.as_coordinator(
            "PUT /timesheets/{shift_id}/location", shift, body={"clockEventId": scenario.clock_event_ids[0]}
        )
        yield self.as_worker(
            "POST /timesheets/{shift_id}/correction-requests", shift, body=scenario.build_correction_body(-1)
        )
        yield self.as_coordinator(
            "POST /timesheets/{shift_id}/corrections",
            shift,
            body={**scenario.build_correction_body(-1), "workerId": scenario.worker_id},
        )
        for action, request_id in zip(("accept", "decline"), scenario.correction_request_ids, strict=True):
            yield self.as_coordinator(
                f"POST /correction-requests/{{request_id}}/{action}", {"request_id": request_id}, body=reason
            )
        for action, (shift_id, event_ids) in zip(("accept", "dismiss"), scenario.reviews, strict=True):
            yield self.as_coordinator(
                f"POST /timesheets/{{shift_id}}/clock-events/{action}",
                {"shift_id": shift_id},
                body={**reason, "clockEventIds": event_ids},
            )
        yield self.as_coordinator(
            "POST /timesheets/approvals", body={"shiftIds": [scenario.worked_shift_id], "approved": True}
        )
        yield self.as_coordinator(
            "POST /timesheets/approvals/{approval_id}/undo", {"approval_id": scenario.approval_id}
        )
        yield self.as_coordinator(
            "POST /timesheets/approvals/unflagged",
            body={**self.last_fortnight, "workerId": scenario.worker_id},
        )
        for name in ("cancellations", "export", "payroll-export", "supports-export"):
            yield self.as_coordinator(f"GET /timesheets/{name}", query=self.last_fortnight)

    def list_case_note_requests(self) -> Iterator[ApiRequest]:
        participant = {"participantId": self.scenario.participant_id}
        note = {"case_note_id": self.scenario.case_note_id}
        yield self.as_worker("POST /case-notes", body=self.scenario.build_note_body())
        yield self.as_worker("GET /case-notes", query={**participant, "search": "library"})
        yield self.as_worker("GET /case-notes/recent", query=participant)
        yield self.as_coordinator("GET /case-notes/export", query=participant | self.last_fortnight)
        yield self.as_coordinator("GET /case-notes/{case_note_id}", note)
        yield self.as_worker("PATCH /case-notes/{case_note_id}", note, body={"body": "Slight cough."})
        yield self.as_worker("DELETE /case-notes/{case_note_id}", note)

    def list_incident_requests(self) -> Iterator[ApiRequest]:
        scenario = self.scenario
        incident = {"incident_id": scenario.incident_id}
        holiday = {"date": f"{scenario.today.year}-02-17"}
        yield self.as_worker("POST /incidents", body=scenario.build_incident_body())
        yield self.as_coordinator(
            "PATCH /incidents/{incident_id}",
            incident,
            body={"version": 1, "reportableCategory": "serious_injury"},
        )
        yield self.as_coordinator(
            "POST /incidents/{incident_id}/updates", incident, body={"body": "Phoned her sister."}
        )
        yield self.as_coordinator("POST /incidents/{incident_id}/photos", incident, upload=build_photo())
        yield self.as_coordinator(
            "GET /incidents/{incident_id}/photos/{photo_id}", {**incident, "photo_id": scenario.photo_id}
        )
        yield self.as_coordinator("GET /incidents/{incident_id}", incident)
        yield self.as_coordinator("GET /incidents")
        yield self.as_coordinator("GET /incidents/outstanding")
        yield self.as_coordinator("GET /incidents/export", query=self.last_fortnight)
        yield self.as_coordinator("GET /public-holidays", query={"year": scenario.today.year})
        yield self.as_coordinator("POST /public-holidays", body={**holiday, "name": "Show day"})
        yield self.as_coordinator("POST /public-holidays/remove", body=holiday)
        yield self.as_coordinator(
            "POST /public-holidays/restore", body={"date": f"{scenario.today.year}-12-25"}
        )

    def list_people_requests(self) -> Iterator[ApiRequest]:
        scenario = self.scenario
        user = {"user_id": scenario.colleague_id}
        participant = {"participant_id": scenario.other_participant_id}
        yield self.as_coordinator("GET /users")
        yield self.as_coordinator(
            "POST /users", body={"name": "Emma Novak", "email": scenario.new_email, "role": "worker"}
        )
        yield self.as_coordinator("GET /users/{user_id}", user)
        yield self.as_coordinator("PATCH /users/{user_id}", user, body={"phone": "0491 570 156"})
        yield self.as_coordinator("POST /users/invitations", body={"userIds": [scenario.colleague_id]})
        for action in ("invite", "deactivate", "activate"):
            yield self.as_coordinator(f"POST /users/{{user_id}}/{action}", user)
        yield self.as_coordinator("GET /participants")
        yield self.as_coordinator(
            "POST /participants", body={"name": "Grace Okafor", "address": "8 Wattle Ave"}
        )
        yield self.as_coordinator("GET /participants/{participant_id}", participant)
        yield self.as_coordinator(
            "PATCH /participants/{participant_id}", participant, body={"suburb": "Ashfield"}
        )
        for action in ("deactivate", "activate"):
            yield self.as_coordinator(f"POST /participants/{{participant_id}}/{action}", participant)
        rows = f"Name,Email,Address\nRuby {scenario.worker_id},ruby.{scenario.new_email},27 Waratah Rd\n"
        for kind in ("workers", "participants"):
            yield self.as_coordinator(f"GET /imports/{kind}/template")
            yield self.as_coordinator(f"POST /imports/{kind}", upload=("people.csv", rows.encode()))

    def list_account_requests(self) -> Iterator[ApiRequest]:
        scenario = self.scenario
        organisation = {
            "name": "Harbour Care",
            "timeZone": "Australia/Sydney",
            "coordinatorName": "Emma Novak",
        }
        yield self.as_anyone("GET /health")
        yield self.as_anyone("GET /health/background")
        yield self.as_anyone("POST /auth/request-code", body={"email": scenario.worker_email})
        yield self.as_anyone(
            "POST /auth/verify",
            body={"email": scenario.worker_email, "code": SIGN_IN_CODE, "orgId": scenario.org_id},
        )
        yield self.as_anyone(
            "POST /organisations", body={**organisation, "email": scenario.new_email, "code": SIGN_IN_CODE}
        )
        yield self.as_coordinator("PATCH /organisation", body={"name": "Synthetic Care"})
        yield self.as_coordinator("GET /alerts")
        yield self.as_worker("POST /alerts/read")
        yield self.as_worker("GET /me")
        yield self.as_worker("PUT /me/push-token", body={"pushToken": "installation-1"})
        yield self.as_worker("POST /auth/refresh")
        yield self.as_worker("POST /auth/sign-out")
