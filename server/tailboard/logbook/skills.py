"""The skill catalog."""

from enum import StrEnum


class SkillCategory(StrEnum):
    AIRWAY = "airway"
    BREATHING = "breathing"
    CARDIAC = "cardiac"
    VASCULAR_ACCESS = "vascular_access"
    MEDICATION = "medication"
    TRAUMA = "trauma"
    OBSTETRIC_NEONATAL = "obstetric_neonatal"
    ASSESSMENT_BEHAVIORAL = "assessment_behavioral"


class SkillCode(StrEnum):
    BASIC_AIRWAY_ADJUNCT = "basic_airway_adjunct"
    UPPER_AIRWAY_SUCTION = "upper_airway_suction"
    SUPRAGLOTTIC_AIRWAY = "supraglottic_airway"
    ENDOTRACHEAL_INTUBATION = "endotracheal_intubation"
    ENDOTRACHEAL_SUCTION = "endotracheal_suction"
    MAGILL_FOREIGN_BODY_REMOVAL = "magill_foreign_body_removal"
    CRICOTHYROTOMY = "cricothyrotomy"
    OXYGEN_THERAPY = "oxygen_therapy"
    BAG_VALVE_MASK_VENTILATION = "bag_valve_mask_ventilation"
    CPAP = "cpap"
    CAPNOGRAPHY = "capnography"
    NEEDLE_DECOMPRESSION = "needle_decompression"
    ECG_12_LEAD_ACQUISITION = "ecg_12_lead_acquisition"
    ECG_INTERPRETATION = "ecg_interpretation"
    MANUAL_CPR = "manual_cpr"
    MECHANICAL_CPR = "mechanical_cpr"
    AED_DEFIBRILLATION = "aed_defibrillation"
    MANUAL_DEFIBRILLATION = "manual_defibrillation"
    SYNCHRONIZED_CARDIOVERSION = "synchronized_cardioversion"
    TRANSCUTANEOUS_PACING = "transcutaneous_pacing"
    IV_ACCESS = "iv_access"
    IO_ACCESS = "io_access"
    FLUID_BOLUS = "fluid_bolus"
    ORAL_SUBLINGUAL_MEDICATION = "oral_sublingual_medication"
    NEBULIZED_MEDICATION = "nebulized_medication"
    INTRANASAL_MEDICATION = "intranasal_medication"
    AUTO_INJECTOR_MEDICATION = "auto_injector_medication"
    INTRAMUSCULAR_INJECTION = "intramuscular_injection"
    IV_BOLUS_MEDICATION = "iv_bolus_medication"
    IV_INFUSION_MEDICATION = "iv_infusion_medication"
    BLEEDING_CONTROL = "bleeding_control"
    TOURNIQUET = "tourniquet"
    WOUND_PACKING = "wound_packing"
    CHEST_SEAL = "chest_seal"
    EXTREMITY_SPLINT = "extremity_splint"
    TRACTION_SPLINT = "traction_splint"
    PELVIC_BINDER = "pelvic_binder"
    SPINAL_MOTION_RESTRICTION = "spinal_motion_restriction"
    NORMAL_DELIVERY = "normal_delivery"
    COMPLICATED_DELIVERY = "complicated_delivery"
    NEONATAL_RESUSCITATION = "neonatal_resuscitation"
    BLOOD_GLUCOSE_MEASUREMENT = "blood_glucose_measurement"
    STROKE_SCALE = "stroke_scale"
    MASS_CASUALTY_TRIAGE = "mass_casualty_triage"
    VERBAL_DEESCALATION = "verbal_deescalation"
    PHYSICAL_RESTRAINT = "physical_restraint"


SKILL_CATEGORIES = {
    SkillCode.BASIC_AIRWAY_ADJUNCT: SkillCategory.AIRWAY,
    SkillCode.UPPER_AIRWAY_SUCTION: SkillCategory.AIRWAY,
    SkillCode.SUPRAGLOTTIC_AIRWAY: SkillCategory.AIRWAY,
    SkillCode.ENDOTRACHEAL_INTUBATION: SkillCategory.AIRWAY,
    SkillCode.ENDOTRACHEAL_SUCTION: SkillCategory.AIRWAY,
    SkillCode.MAGILL_FOREIGN_BODY_REMOVAL: SkillCategory.AIRWAY,
    SkillCode.CRICOTHYROTOMY: SkillCategory.AIRWAY,
    SkillCode.OXYGEN_THERAPY: SkillCategory.BREATHING,
    SkillCode.BAG_VALVE_MASK_VENTILATION: SkillCategory.BREATHING,
    SkillCode.CPAP: SkillCategory.BREATHING,
    SkillCode.CAPNOGRAPHY: SkillCategory.BREATHING,
    SkillCode.NEEDLE_DECOMPRESSION: SkillCategory.BREATHING,
    SkillCode.ECG_12_LEAD_ACQUISITION: SkillCategory.CARDIAC,
    SkillCode.ECG_INTERPRETATION: SkillCategory.CARDIAC,
    SkillCode.MANUAL_CPR: SkillCategory.CARDIAC,
    SkillCode.MECHANICAL_CPR: SkillCategory.CARDIAC,
    SkillCode.AED_DEFIBRILLATION: SkillCategory.CARDIAC,
    SkillCode.MANUAL_DEFIBRILLATION: SkillCategory.CARDIAC,
    SkillCode.SYNCHRONIZED_CARDIOVERSION: SkillCategory.CARDIAC,
    SkillCode.TRANSCUTANEOUS_PACING: SkillCategory.CARDIAC,
    SkillCode.IV_ACCESS: SkillCategory.VASCULAR_ACCESS,
    SkillCode.IO_ACCESS: SkillCategory.VASCULAR_ACCESS,
    SkillCode.FLUID_BOLUS: SkillCategory.VASCULAR_ACCESS,
    SkillCode.ORAL_SUBLINGUAL_MEDICATION: SkillCategory.MEDICATION,
    SkillCode.NEBULIZED_MEDICATION: SkillCategory.MEDICATION,
    SkillCode.INTRANASAL_MEDICATION: SkillCategory.MEDICATION,
    SkillCode.AUTO_INJECTOR_MEDICATION: SkillCategory.MEDICATION,
    SkillCode.INTRAMUSCULAR_INJECTION: SkillCategory.MEDICATION,
    SkillCode.IV_BOLUS_MEDICATION: SkillCategory.MEDICATION,
    SkillCode.IV_INFUSION_MEDICATION: SkillCategory.MEDICATION,
    SkillCode.BLEEDING_CONTROL: SkillCategory.TRAUMA,
    SkillCode.TOURNIQUET: SkillCategory.TRAUMA,
    SkillCode.WOUND_PACKING: SkillCategory.TRAUMA,
    SkillCode.CHEST_SEAL: SkillCategory.TRAUMA,
    SkillCode.EXTREMITY_SPLINT: SkillCategory.TRAUMA,
    SkillCode.TRACTION_SPLINT: SkillCategory.TRAUMA,
    SkillCode.PELVIC_BINDER: SkillCategory.TRAUMA,
    SkillCode.SPINAL_MOTION_RESTRICTION: SkillCategory.TRAUMA,
    SkillCode.NORMAL_DELIVERY: SkillCategory.OBSTETRIC_NEONATAL,
    SkillCode.COMPLICATED_DELIVERY: SkillCategory.OBSTETRIC_NEONATAL,
    SkillCode.NEONATAL_RESUSCITATION: SkillCategory.OBSTETRIC_NEONATAL,
    SkillCode.BLOOD_GLUCOSE_MEASUREMENT: SkillCategory.ASSESSMENT_BEHAVIORAL,
    SkillCode.STROKE_SCALE: SkillCategory.ASSESSMENT_BEHAVIORAL,
    SkillCode.MASS_CASUALTY_TRIAGE: SkillCategory.ASSESSMENT_BEHAVIORAL,
    SkillCode.VERBAL_DEESCALATION: SkillCategory.ASSESSMENT_BEHAVIORAL,
    SkillCode.PHYSICAL_RESTRAINT: SkillCategory.ASSESSMENT_BEHAVIORAL,
}
