from datetime import timedelta
from uuid import uuid4

import pytest

from tailboard.clock import format_timestamp, get_current_time
from tailboard.logbook.skills import SKILL_CATEGORIES, SkillCode
from tests.support.records import (
    RECORD_BUILDERS,
    build_call,
    build_call_skill_entry,
    build_check_in,
    build_shift,
    build_skill_entry,
    build_vital_set,
)
from tests.support.sync import sync_records

NO_RATINGS = {"mood": None, "stress": None, "energy": None}


@pytest.fixture
def get_error_paths(owner_client):
    def get_paths(record_type, record):
        page = sync_records(owner_client, **{record_type: [record]})
        return [path for rejected_record in page["rejected_records"] for path in rejected_record["errors"]]

    return get_paths


@pytest.mark.parametrize(
    ("name", "minimum", "maximum"),
    [
        ("offset_min", 0, 1440),
        ("hr", 0, 300),
        ("sbp", 0, 300),
        ("dbp", 0, 250),
        ("rr", 0, 80),
        ("spo2", 0, 100),
        ("gcs", 3, 15),
        ("glucose", 10, 1000),
    ],
)
def test_vital_range_is_inclusive(get_error_paths, name, minimum, maximum):
    vital_sets = [{"id": str(uuid4()), name: value} for value in (minimum - 1, minimum, maximum, maximum + 1)]

    error_paths = get_error_paths("calls", build_call(vital_sets=vital_sets))

    assert error_paths == [f"vital_sets.0.{name}", f"vital_sets.3.{name}"]


@pytest.mark.parametrize(
    ("record_type", "overrides", "expected_path"),
    [
        ("calls", {"id": "not-a-uuid"}, "id"),
        ("calls", {"dispatch_type": "teleportation"}, "dispatch_type"),
        ("calls", {"priority": 5}, "priority"),
        ("calls", {"age_band": 47}, "age_band"),
        ("calls", {"patient_name": "John Smith"}, "patient_name"),
        ("calls", {"status": "draft"}, "status"),
        ("calls", {"acuity": None}, "acuity"),
        ("calls", {"disposition": "cancelled"}, "acuity"),
        ("calls", {"notes": "x" * 10_001}, "notes"),
        ("calls", {"reflection": "x" * 50_001}, "reflection"),
        ("calls", {"occurred_at": "2025-06-02T12:00:00"}, "occurred_at"),
        ("calls", {"occurred_at": "2199-01-01T00:00:00Z"}, "occurred_at"),
        ("calls", {"vital_sets": [build_vital_set(sbp=80, dbp=120)]}, "vital_sets.0.dbp"),
        ("calls", {"vital_sets": [build_vital_set(hr=88.5)]}, "vital_sets.0.hr"),
        ("calls", {"vital_sets": [{}] * 51}, "vital_sets"),
        ("check_ins", {"mood": 0}, "mood"),
        ("check_ins", {"sleep_hours": 6.25}, "sleep_hours"),
        ("check_ins", {"sleep_hours": 24.5}, "sleep_hours"),
        ("check_ins", {"sleep_hours": "1,5"}, "sleep_hours"),
        ("check_ins", {"sleep_hours": float("nan")}, "sleep_hours"),
        ("check_ins", {"note": "x" * 2_001}, "note"),
        ("check_ins", {**NO_RATINGS, "sleep_hours": None}, "_schema"),
        ("journal_entries", {"body": "x" * 50_001}, "body"),
        ("shifts", {"ends_at": build_shift()["starts_at"]}, "ends_at"),
        ("shifts", {"agency_label": "x" * 81}, "agency_label"),
        ("shifts", {"tz": "Mars/Olympus_Mons"}, "tz"),
        ("skill_entries", {"attempt_count": 0}, "attempt_count"),
    ],
)
def test_invalid_value_is_rejected_with_its_path(get_error_paths, record_type, overrides, expected_path):
    record = RECORD_BUILDERS[record_type](**overrides)

    assert get_error_paths(record_type, record) == [expected_path]


def test_call_from_device_with_fast_clock_is_accepted(get_error_paths):
    device_time = format_timestamp(get_current_time() + timedelta(days=400))

    assert get_error_paths("calls", build_call(occurred_at=device_time, updated_at=device_time)) == []


def test_nested_call_id_is_ignored(get_error_paths):
    call = build_call(
        vital_sets=[build_vital_set(call_id=str(uuid4()))],
        skill_entries=[build_call_skill_entry(call_id=str(uuid4()))],
    )

    assert get_error_paths("calls", call) == []


def test_standalone_skill_entry_accepts_null_call_id(get_error_paths):
    assert get_error_paths("skill_entries", build_skill_entry(call_id=None)) == []


@pytest.mark.parametrize("category", ["trauma", "unknown category", None])
def test_skill_category_follows_catalog(owner_client, category):
    page = sync_records(owner_client, skill_entries=[build_skill_entry(skill_code="cpap", category=category)])

    assert page["changes"]["skill_entries"][0]["category"] == "breathing"


def test_every_skill_has_a_category():
    assert set(SKILL_CATEGORIES) == set(SkillCode)


def test_zero_hours_of_sleep_counts_as_a_value(get_error_paths):
    assert get_error_paths("check_ins", build_check_in(**NO_RATINGS, sleep_hours=0)) == []


def test_timestamp_with_offset_returns_as_utc_milliseconds(owner_client):
    page = sync_records(
        owner_client, check_ins=[build_check_in(created_at="2027-01-10T21:30:00.123999-08:00")]
    )

    assert page["changes"]["check_ins"][0]["created_at"] == "2027-01-11T05:30:00.123Z"


@pytest.mark.parametrize(
    ("starts_at", "ends_at", "tz", "expected_paths"),
    [
        ("2026-10-31T07:00-04:00", "2026-11-01T07:00-05:00", "America/New_York", []),
        ("2027-03-13T07:00-05:00", "2027-03-14T07:00-04:00", "America/New_York", []),
        ("2026-10-31T07:00-04:00", "2026-11-02T07:00-05:00", "America/New_York", []),
        ("2026-11-01T01:45-04:00", "2026-11-01T01:15-05:00", "America/New_York", []),
        ("2026-10-31T07:00-04:00", "2026-11-02T07:01-05:00", "America/New_York", ["ends_at"]),
        ("2027-03-13T07:00-05:00", "2027-03-15T08:00-04:00", "America/New_York", ["ends_at"]),
        ("2026-10-31T07:00-04:00", "2026-11-02T07:00-05:00", "America/Phoenix", ["ends_at"]),
    ],
)
def test_shift_limit_uses_wall_clock_of_its_zone(get_error_paths, starts_at, ends_at, tz, expected_paths):
    shift = build_shift(starts_at=starts_at, ends_at=ends_at, tz=tz)

    assert get_error_paths("shifts", shift) == expected_paths
