import pytest
from marshmallow import ValidationError, fields, missing

from tailboard.errors import flatten_field_errors
from tailboard.logbook.schemas.calls import VitalSetInputSchema
from tailboard.logbook.schemas.fields import BoundedList, OptionalInteger

RATING_FIELD = OptionalInteger(minimum=1, maximum=5)
VITAL_SETS_FIELD = BoundedList(fields.Nested(VitalSetInputSchema), max_length=2)


def get_errors(field, value):
    with pytest.raises(ValidationError) as error_info:
        field.deserialize(value)
    return flatten_field_errors(error_info.value.messages)


@pytest.mark.parametrize(("value", "expected_value"), [(1, 1), (5, 5), (None, None), (missing, None)])
def test_optional_integer_accepts_its_bounds_and_no_value(value, expected_value):
    assert RATING_FIELD.deserialize(value) == expected_value


@pytest.mark.parametrize("value", [0, 6, 10**400, True, 3.0, "3", [3]], ids=lambda value: repr(value)[:8])
def test_optional_integer_refuses_other_type_or_out_of_range_value(value):
    with pytest.raises(ValidationError):
        RATING_FIELD.deserialize(value)


def test_bounded_list_accepts_its_maximum_length():
    vital_sets = VITAL_SETS_FIELD.deserialize([{"hr": 80}, {"hr": 90}])

    assert [vital_set["hr"] for vital_set in vital_sets] == [80, 90]


def test_bounded_list_checks_its_length_before_its_elements():
    assert get_errors(VITAL_SETS_FIELD, [{"hr": -1}] * 3) == {"_schema": ["Use at most 2."]}


@pytest.mark.parametrize("value", ["", {}, 1], ids=repr)
def test_bounded_list_refuses_other_type(value):
    assert get_errors(VITAL_SETS_FIELD, value) == {"_schema": ["Not a valid list."]}


@pytest.mark.parametrize("element", [None, [], "text", {"unknown": 1}, {"sbp": 80, "dbp": 120}], ids=repr)
@pytest.mark.parametrize("first_element", [{}, {"hr": -1}], ids=["valid", "invalid"])
def test_bounded_list_reports_the_same_errors_as_a_plain_list(first_element, element):
    value = [first_element, element]
    expected_errors = get_errors(fields.List(fields.Nested(VitalSetInputSchema)), value)

    assert get_errors(VITAL_SETS_FIELD, value) == expected_errors
