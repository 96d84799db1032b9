from datetime import datetime
from random import Random
from statistics import mean
from zoneinfo import ZoneInfo

import pytest

from dev.seed.logbook import generate_logbook, seed_logbook
from tests.support.sync import pull_logbook

NOW = datetime(2027, 1, 22, 21, 40, tzinfo=ZoneInfo("America/New_York"))


def test_seed_writes_records_of_every_type(owner, owner_client):
    seed_logbook(owner)

    assert all(pull_logbook(owner_client).values())


@pytest.mark.parametrize("hour", [0, 6, 7, 9, 10, 23])
def test_one_shift_is_in_progress_and_has_calls(hour):
    now = NOW.replace(hour=hour, minute=0)

    logbook = generate_logbook(Random(1), now)

    [shift] = [shift for shift in logbook["shifts"] if shift["starts_at"] <= now < shift["ends_at"]]
    assert shift["starts_at"] < max(call["occurred_at"] for call in logbook["calls"]) < now


def test_stress_is_higher_after_night_shifts():
    logbook = generate_logbook(Random(1), NOW)

    night_end_dates = {shift["ends_at"].date() for shift in logbook["shifts"] if shift["type"] == "night"}
    ratings = {True: [], False: []}
    for check_in in logbook["check_ins"]:
        if check_in["stress"]:
            ratings[check_in["created_at"].date() in night_end_dates].append(check_in["stress"])
    assert mean(ratings[True]) - mean(ratings[False]) > 0.5
