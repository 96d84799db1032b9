from typing import Any

from tailboard.companion.aggregates import AggregateCondition, AggregateMeasure

CONDITION_PHRASES = {
    AggregateCondition.NIGHT_SHIFT: "after night shifts",
    AggregateCondition.TWENTY_FOUR_HOUR_SHIFT: "after 24-hour shifts",
    AggregateCondition.SHORT_SLEEP: "on short sleep",
    AggregateCondition.CRITICAL_CALL: "after critical calls",
    AggregateCondition.HIGH_VOLUME: "on your busier days",
}


def describe_aggregates(aggregates: dict[str, Any]) -> str:
    call_count = aggregates["call_count"]
    totals = (
        f"In the last {aggregates['day_count']} days you logged {call_count} "
        f"{'call' if call_count == 1 else 'calls'} and {aggregates['shift_hours']} hours on shift."
    )
    if patterns := aggregates["patterns"][:2]:
        return " ".join([totals, *map(_describe_pattern, patterns), "Does that match how it feels?"])
    if means := aggregates["means"]:
        return " ".join([totals, *map(_describe_mean, means), "No clear pattern stands out yet."])
    return f"{totals} A few weeks of check-ins would give me something to set beside that."


def _describe_mean(values: dict[str, Any]) -> str:
    unit = "hours" if values["measure"] is AggregateMeasure.SLEEP else "out of 5"
    return f"Your {values['measure']} averaged {values['mean']:.1f} {unit}."


def _describe_pattern(pattern: dict[str, Any]) -> str:
    condition = CONDITION_PHRASES[pattern["condition"]]
    return (
        f"Your {pattern['measure']} averaged {pattern['mean']:.1f} {condition}, "
        f"against {pattern['other_mean']:.1f} on other days."
    )
