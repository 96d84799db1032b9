"""A recap's text: a template over its counts and means, without evaluative or causal claims."""

from tailboard.recaps.stats import RATING_NAMES, RecapStats

# The smallest difference from the baseline that is described as more or less than usual.
MIN_DIFFERENCES = {"call_count": 2, "shift_hours": 4, "sleep_hours": 0.5, **dict.fromkeys(RATING_NAMES, 0.5)}


def format_summary(stats: RecapStats) -> str:
    week = stats["week"]
    call_count = _format_quantity(week["call_count"] or 0, "call")
    sentences = [f"You logged {call_count}{_compare_measure(stats, 'call_count', 'more', 'fewer')}."]
    if week["shift_hours"]:
        hours = _format_quantity(week["shift_hours"], "hour")
        sentences.append(
            f"You were on shift for {hours}{_compare_measure(stats, 'shift_hours', 'more', 'less')}."
        )
    if week["sleep_hours"] is not None:
        hours = _format_quantity(week["sleep_hours"], "hour")
        sentences.append(f"Sleep averaged {hours}{_compare_measure(stats, 'sleep_hours', 'more', 'less')}.")
    if rating_names := [name for name in RATING_NAMES if week[name] is not None]:
        name = max(rating_names, key=lambda name: abs(_get_difference(stats, name) or 0))
        comparison = _compare_measure(stats, name, "higher", "lower")
        sentences.append(f"{name.capitalize()} averaged {week[name]:g} out of 5{comparison}.")
    return " ".join(sentences)


def _compare_measure(stats: RecapStats, name: str, increase_word: str, decrease_word: str) -> str:
    difference = _get_difference(stats, name)
    if difference is None:
        return ""
    if abs(difference) < MIN_DIFFERENCES[name]:
        return ", about your usual"
    return f", {increase_word if difference > 0 else decrease_word} than usual"


def _get_difference(stats: RecapStats, name: str) -> float | None:
    value = stats["week"][name]
    baseline_value = (stats["baseline"] or {}).get(name)
    return None if value is None or baseline_value is None else round(value - baseline_value, 1)


def _format_quantity(value: float, unit: str) -> str:
    return f"{value:g} {unit}{'' if value == 1 else 's'}"
