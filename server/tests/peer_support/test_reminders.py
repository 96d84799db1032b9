from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from tailboard.jobs import PERIODIC_TASKS
from tailboard.support.tasks import send_support_reminders
from tests.support.devices import discard_notifications
from tests.support.peer_support import apply_transition, backdate_request, create_request, set_paused


def test_beat_schedules_the_reminder():
    assert send_support_reminders.name in PERIODIC_TASKS


def test_repeated_and_concurrent_runs_remind_each_supporter_once(requester, supporter, other_supporter):
    overdue_request = create_request(requester, preferred_supporter_id=supporter.user_id).json
    cancelled_request = apply_transition(requester, create_request(requester).json, "cancel").json
    for request in (overdue_request, cancelled_request):
        backdate_request(request, timedelta(hours=24))
    discard_notifications(supporter, other_supporter)

    with ThreadPoolExecutor(max_workers=2) as executor:
        list(executor.map(lambda _: send_support_reminders(), range(24)))

    for device in (supporter, other_supporter):
        assert device.drain_events() == [("reminder", {"request_id": overdue_request["id"], "state": "open"})]
        assert [push["type"] for push in device.drain_pushes()] == ["support_reminder"]


def test_no_reminder_before_24_hours(open_request, supporter):
    backdate_request(open_request, timedelta(hours=23))

    send_support_reminders()

    assert supporter.drain_events() == []


def test_reminder_skips_paused_supporters(open_request, supporter):
    backdate_request(open_request, timedelta(hours=24))
    set_paused(supporter, True)

    send_support_reminders()

    assert (supporter.drain_events(), supporter.drain_pushes()) == ([], [])


def test_reminder_skips_the_requester(open_request, requester):
    backdate_request(open_request, timedelta(hours=24))

    send_support_reminders()

    assert (requester.drain_events(), requester.drain_pushes()) == ([], [])
