"""Enumerations of the logbook records. The app receives them as generated types."""

from enum import StrEnum


class RecordType(StrEnum):
    CALLS = "calls"
    CHECK_INS = "check_ins"
    JOURNAL_ENTRIES = "journal_entries"
    SHIFTS = "shifts"
    SKILL_ENTRIES = "skill_entries"


class DispatchType(StrEnum):
    """Each value except lift_assist corresponds to a NEMSIS 3.5.1 dispatch reason (eDispatch.01)."""

    ABDOMINAL_PAIN = "abdominal_pain"
    ALLERGIC_REACTION = "allergic_reaction"
    ALTERED_MENTAL_STATUS = "altered_mental_status"
    ANIMAL_BITE = "animal_bite"
    ASSAULT = "assault"
    BACK_PAIN = "back_pain"
    BEHAVIORAL = "behavioral"
    BLEEDING = "bleeding"
    BREATHING_PROBLEM = "breathing_problem"
    BURNS = "burns"
    CARDIAC_ARREST = "cardiac_arrest"
    CHEST_PAIN = "chest_pain"
    CHOKING = "choking"
    DIABETIC_PROBLEM = "diabetic_problem"
    DROWNING = "drowning"
    ELECTROCUTION = "electrocution"
    ENTRAPMENT = "entrapment"
    EYE_PROBLEM = "eye_problem"
    FALL = "fall"
    FIRE = "fire"
    HAZMAT = "hazmat"
    HEADACHE = "headache"
    HEART_PROBLEM = "heart_problem"
    HEAT_COLD_EXPOSURE = "heat_cold_exposure"
    INTERFACILITY_TRANSFER = "interfacility_transfer"
    INTERCEPT = "intercept"
    INTOXICATION = "intoxication"
    LIFT_ASSIST = "lift_assist"
    MEDICAL_ALARM = "medical_alarm"
    OVERDOSE = "overdose"
    PENETRATING_TRAUMA = "penetrating_trauma"
    PREGNANCY = "pregnancy"
    SEIZURE = "seizure"
    SICK_PERSON = "sick_person"
    STANDBY = "standby"
    STROKE = "stroke"
    TRAFFIC_CRASH = "traffic_crash"
    TRAUMATIC_INJURY = "traumatic_injury"
    UNCONSCIOUS = "unconscious"
    UNKNOWN_PROBLEM = "unknown_problem"
    WELFARE_CHECK = "welfare_check"
    OTHER = "other"


class Setting(StrEnum):
    HOME = "home"
    STREET = "street"
    CARE_FACILITY = "care_facility"
    MEDICAL_FACILITY = "medical_facility"
    WORKPLACE = "workplace"
    SCHOOL = "school"
    PUBLIC_PLACE = "public_place"
    OUTDOORS = "outdoors"
    OTHER = "other"


class SafetyFlag(StrEnum):
    VIOLENCE = "violence"
    WEAPON = "weapon"
    TRAFFIC = "traffic"
    HAZMAT = "hazmat"
    INFECTION_EXPOSURE = "infection_exposure"
    FIRE = "fire"
    WEATHER = "weather"
    ANIMAL = "animal"
    DIFFICULT_ACCESS = "difficult_access"


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"
    UNKNOWN = "unknown"


class Disposition(StrEnum):
    TRANSPORTED = "transported"
    REFUSED = "refused"
    TREATED_AND_RELEASED = "treated_and_released"
    DECEASED = "deceased"
    TRANSFERRED_CARE = "transferred_care"
    CANCELLED = "cancelled"
    NO_PATIENT = "no_patient"


class CallStatus(StrEnum):
    """A draft holds unscanned text and never leaves the device, so the server has no draft status."""

    SAVED = "saved"


class CheckInKind(StrEnum):
    GENERAL = "general"
    POST_CALL = "post_call"


class ShiftType(StrEnum):
    DAY = "day"
    NIGHT = "night"
    TWENTY_FOUR_HOUR = "24h"
    OTHER = "other"
