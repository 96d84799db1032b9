"""Which text survives when devices edit one record concurrently.

A change that repeats an earlier base models a device whose previous response was dropped.
"""

from itertools import permutations

import pytest

from tests.support.records import build_call, build_check_in, build_journal_entry
from tests.support.sync import build_deletion, build_edit, pull_journal, pull_logbook, sync_records


@pytest.fixture
def entry(push_entry):
    entry = build_journal_entry(body="A", prompt_id="tough_call_1")
    push_entry("phone", entry | {"base_updated_at": None})
    return entry


@pytest.fixture
def push_deletion(owner_client):
    def push(device_id, entry, minutes):
        deletion = build_deletion("journal_entries", entry, minutes)
        sync_records(owner_client, device_id=device_id, deletions=[deletion])

    return push


@pytest.fixture
def conflict_copy(owner_client, entry, push_entry):
    """The copy of the phone's "A B", which lost to the tablet's "A C"."""
    push_entry("tablet", build_edit(entry, 10, body="A C"))
    push_entry("phone", build_edit(entry, 1, body="A B"))
    [copy] = [entry for entry in pull_logbook(owner_client)["journal_entries"] if entry["is_conflict_copy"]]
    return copy


def test_edit_of_current_version_makes_no_copy(owner_client, entry, push_entry):
    push_entry("tablet", build_edit(entry, 1, body="A B"))

    assert pull_journal(owner_client) == (["A B"], [])


def test_edit_from_slow_clock_is_accepted_without_copy(owner_client, entry, push_entry):
    one_millisecond_later = entry["updated_at"].replace(".000Z", ".001Z")

    push_entry("tablet", build_edit(entry, 0, body="A B", updated_at=one_millisecond_later))

    assert pull_journal(owner_client) == (["A B"], [])


@pytest.mark.parametrize("edits", list(permutations([("phone", 1), ("tablet", 2), ("laptop", 3)])))
def test_three_concurrent_edits_keep_every_text_in_any_order(owner_client, entry, push_entry, edits):
    for device_id, minutes in edits:
        push_entry(device_id, build_edit(entry, minutes, body=device_id))

    assert pull_journal(owner_client) == (["laptop"], ["phone", "tablet"])


def test_tie_keeps_stored_text_and_copies_the_other(owner_client, entry, push_entry):
    push_entry("phone", build_edit(entry, 1, body="A B"))

    push_entry("tablet", build_edit(entry, 1, body="A C"))

    assert pull_journal(owner_client) == (["A B"], ["A C"])


def test_edit_of_version_that_lost_tie_keeps_text_of_winner(owner_client, entry, push_entry):
    losing_edit = build_edit(entry, 1, body="A C")
    push_entry("phone", build_edit(entry, 1, body="A B"))
    push_entry("tablet", losing_edit)

    push_entry("tablet", build_edit(losing_edit, 2, body="A C D"))

    assert pull_journal(owner_client) == (["A C D"], ["A B", "A C"])


@pytest.mark.parametrize("losing_body", ["A B", " \n"], ids=["equal", "blank"])
def test_equal_or_blank_losing_text_makes_no_copy(owner_client, entry, push_entry, losing_body):
    push_entry("phone", build_edit(entry, 1, body=losing_body))

    push_entry("tablet", build_edit(entry, 2, body="A B"))

    assert pull_journal(owner_client) == (["A B"], [])


def test_change_without_base_replaces_text_without_copy(owner_client, entry, push_entry):
    edit = build_edit(entry, 1, body="B")
    del edit["base_updated_at"]

    push_entry("tablet", edit)

    assert pull_journal(owner_client) == (["B"], [])


def test_copy_keeps_prompt_of_losing_entry(conflict_copy):
    assert conflict_copy["prompt_id"] == "tough_call_1"


def test_device_does_not_conflict_with_its_own_unacknowledged_write(owner_client, entry, push_entry):
    push_entry("tablet", build_edit(entry, 1, body="A B"))

    push_entry("tablet", build_edit(entry, 2, body="A B C"))

    assert pull_journal(owner_client) == (["A B C"], [])


def test_delayed_request_from_same_device_makes_no_copy(owner_client, entry, push_entry):
    push_entry("tablet", build_edit(entry, 2, body="A B C"))

    push_entry("tablet", build_edit(entry, 1, body="A B"))

    assert pull_journal(owner_client) == (["A B C"], [])


def test_retry_does_not_restore_text_that_another_device_deleted(
    owner_client, entry, push_entry, push_deletion
):
    edit = build_edit(entry, 1, body="A B")
    push_entry("phone", edit)
    push_deletion("tablet", edit, 2)

    push_entry("phone", edit)

    assert pull_journal(owner_client) == ([], [])


def test_retry_of_losing_change_makes_no_second_copy(owner_client, entry, conflict_copy, push_entry):
    push_entry("phone", build_edit(entry, 1, body="A B"))

    assert pull_journal(owner_client) == (["A C"], ["A B"])


def test_retry_does_not_restore_deleted_copy(owner_client, entry, conflict_copy, push_entry, push_deletion):
    push_deletion("tablet", conflict_copy, 11)

    push_entry("phone", build_edit(entry, 1, body="A B"))

    assert pull_journal(owner_client) == (["A C"], [])


def test_retry_with_further_edit_updates_copy(owner_client, entry, conflict_copy, push_entry):
    push_entry("phone", build_edit(entry, 2, body="A B D"))

    assert pull_journal(owner_client) == (["A C"], ["A B D"])


@pytest.mark.parametrize("minutes", [2, 4], ids=["older", "newer"])
def test_retry_with_further_edit_keeps_edit_of_copy(owner_client, entry, conflict_copy, push_entry, minutes):
    push_entry("tablet", build_edit(conflict_copy, 3, body="A B E"))

    push_entry("phone", build_edit(entry, minutes, body="A B D"))

    assert pull_journal(owner_client) == (["A C"], ["A B D", "A B E"])


def test_retry_with_winning_edit_copies_previous_winner_once(owner_client, entry, conflict_copy, push_entry):
    push_entry("phone", build_edit(entry, 11, body="A B D"))

    push_entry("phone", build_edit(entry, 12, body="A B D E"))

    assert pull_journal(owner_client) == (["A B D E"], ["A B", "A C"])


def test_stale_draft_conflicts_although_its_device_wrote_last(owner_client, entry, push_entry):
    tablet_edit = build_edit(entry, 1, body="A C")
    push_entry("tablet", tablet_edit)
    push_entry("phone", build_edit(tablet_edit, 2, prompt_id="team_1"))

    push_entry("phone", build_edit(entry, 3, body="A B"))

    assert pull_journal(owner_client) == (["A B"], ["A C"])


def test_deletion_of_current_version_makes_no_copy(owner_client, entry, push_deletion):
    push_deletion("tablet", entry, 1)

    assert pull_journal(owner_client) == ([], [])


@pytest.mark.parametrize(
    ("minutes", "expected"), [(1, ([], ["A B"])), (2, ([], ["A B"])), (3, (["A B"], []))]
)
def test_edit_that_arrives_after_deletion_survives(
    owner_client, entry, push_entry, push_deletion, minutes, expected
):
    push_deletion("tablet", entry, 2)

    push_entry("phone", build_edit(entry, minutes, body="A B"))

    assert pull_journal(owner_client) == expected


@pytest.mark.parametrize(
    ("minutes", "expected"), [(1, (["A B"], [])), (2, (["A B"], [])), (3, ([], ["A B"]))]
)
def test_edit_that_arrives_before_deletion_survives(
    owner_client, entry, push_entry, push_deletion, minutes, expected
):
    push_entry("phone", build_edit(entry, 2, body="A B"))

    push_deletion("tablet", entry, minutes)

    assert pull_journal(owner_client) == expected


def test_losing_notes_and_reflection_become_entries_linked_to_call(owner_client):
    call = build_call()
    sync_records(owner_client, calls=[build_edit(call, 1, notes="Notes", reflection="Reflection")])

    page = sync_records(owner_client, device_id="tablet", calls=[build_edit(call, 2, acuity=1)])

    copies = {(entry["body"], entry["call_id"]) for entry in page["changes"]["journal_entries"]}
    assert copies == {("Notes", call["id"]), ("Reflection", call["id"])}


def test_losing_check_in_note_is_copied(owner_client):
    check_in = build_check_in()
    sync_records(owner_client, check_ins=[build_edit(check_in, 1, note="Slept badly")])

    sync_records(owner_client, device_id="tablet", check_ins=[build_edit(check_in, 2, mood=1)])

    assert pull_journal(owner_client) == ([], ["Slept badly"])
