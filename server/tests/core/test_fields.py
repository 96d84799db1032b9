import pytest
from marshmallow import ValidationError, validate

from tailboard.accounts.models import Role
from tailboard.clock import format_timestamp
from tailboard.fields import StrictBoolean, StrictInteger, StringEnum, Text, Timestamp, TimeZone


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("a\x00b", "ab"), ("a\ud83db", "ab"), ("🚑 é\n", "🚑 é\n")],
    ids=["nul", "lone surrogate", "valid text"],
)
def test_text_removes_only_unstorable_characters(text, expected_text):
    assert Text(max_length=10).deserialize(text) == expected_text


def test_text_over_limit_is_refused():
    with pytest.raises(ValidationError, match="at most 2,000 characters"):
        Text(max_length=2000).deserialize("a" * 2001)


def test_timestamp_is_converted_to_utc_milliseconds():
    timestamp = Timestamp().deserialize("2027-01-10T21:30:00.123999-08:00")

    assert timestamp.microsecond == 123_000
    assert format_timestamp(timestamp) == "2027-01-11T05:30:00.123Z"


@pytest.mark.parametrize(
    "value",
    [
        "2027-01-10T21:30:00",
        "0001-01-01T00:00:00+14:00",
        "9999-12-31T23:59:59-12:00",
        "2027-02-30T00:00:00Z",
        0,
    ],
)
def test_timestamp_refuses_naive_or_out_of_range_value(value):
    with pytest.raises(ValidationError):
        Timestamp().deserialize(value)


@pytest.mark.parametrize("value", ["3", 3.5, True, 0, 6, float("nan")])
def test_strict_integer_refuses_other_type_or_out_of_range_value(value):
    with pytest.raises(ValidationError):
        StrictInteger(minimum=1, maximum=5).deserialize(value)


@pytest.mark.parametrize("value", ["true", 1, []])
def test_strict_boolean_refuses_other_type(value):
    with pytest.raises(ValidationError):
        StrictBoolean().deserialize(value)


def test_string_enum_loads_the_member():
    assert StringEnum(Role).deserialize("emt") is Role.EMT


@pytest.mark.parametrize("value", ["EMT", "emt ", "", None, 1, ["emt"], {}], ids=repr)
def test_string_enum_refuses_other_value(value):
    with pytest.raises(ValidationError):
        StringEnum(Role).deserialize(value)


def test_string_enum_runs_validators_on_a_known_value():
    with pytest.raises(ValidationError):
        StringEnum(Role, validate=validate.Equal(Role.STUDENT)).deserialize("emt")


@pytest.mark.parametrize("hook_name", ["pre_load", "post_load"])
def test_string_enum_runs_hooks_on_a_known_value(hook_name):
    field = StringEnum(Role, **{hook_name: lambda _value: Role.OTHER})

    assert field.deserialize("emt") is Role.OTHER


@pytest.mark.parametrize("name", ["UTC", "GMT", "Asia/Calcutta", "America/Argentina/Buenos_Aires"])
def test_time_zone_accepts_names_that_phones_report(name):
    assert TimeZone().deserialize(name) == name
