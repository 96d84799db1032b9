import { baseApi as api } from "./baseApi";
export const addTagTypes = ["health", "auth", "accounts", "sync"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      startRegistration: build.mutation<
        StartRegistrationApiResponse,
        StartRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/register`,
          method: "POST",
          body: queryArg.registration,
        }),
        invalidatesTags: ["auth"],
      }),
      startSignIn: build.mutation<StartSignInApiResponse, StartSignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/password`,
          method: "POST",
          body: queryArg.credentials,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ["auth"],
      }),
      resendCode: build.mutation<ResendCodeApiResponse, ResendCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/resend`,
          method: "POST",
          body: queryArg.codeResend,
        }),
        invalidatesTags: ["auth"],
      }),
      startPasswordReset: build.mutation<
        StartPasswordResetApiResponse,
        StartPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      completePasswordReset: build.mutation<
        CompletePasswordResetApiResponse,
        CompletePasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset/verify`,
          method: "POST",
          body: queryArg.passwordReset,
        }),
        invalidatesTags: ["auth"],
      }),
      renewSession: build.mutation<RenewSessionApiResponse, RenewSessionApiArg>(
        {
          query: () => ({ url: `/auth/renew`, method: "POST" }),
          invalidatesTags: ["auth"],
        },
      ),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/profile` }),
        providesTags: ["accounts"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/profile`,
          method: "PATCH",
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ["accounts"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/account/password`,
          method: "POST",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ["accounts"],
      }),
      startEmailChange: build.mutation<
        StartEmailChangeApiResponse,
        StartEmailChangeApiArg
      >({
        query: (queryArg) => ({
          url: `/account/email`,
          method: "POST",
          body: queryArg.emailChangeRequest,
        }),
        invalidatesTags: ["accounts"],
      }),
      completeEmailChange: build.mutation<
        CompleteEmailChangeApiResponse,
        CompleteEmailChangeApiArg
      >({
        query: (queryArg) => ({
          url: `/account/email/verify`,
          method: "POST",
          body: queryArg.emailChange,
        }),
        invalidatesTags: ["accounts"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account`,
          method: "DELETE",
          body: queryArg.accountDeletion,
        }),
        invalidatesTags: ["accounts"],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: () => ({ url: `/devices` }),
        providesTags: ["accounts"],
      }),
      revokeDevice: build.mutation<RevokeDeviceApiResponse, RevokeDeviceApiArg>(
        {
          query: (queryArg) => ({
            url: `/devices/${queryArg.deviceId}`,
            method: "DELETE",
          }),
          invalidatesTags: ["accounts"],
        },
      ),
      syncRecords: build.mutation<SyncRecordsApiResponse, SyncRecordsApiArg>({
        query: (queryArg) => ({
          url: `/sync`,
          method: "POST",
          body: queryArg.syncRequest,
        }),
        invalidatesTags: ["sync"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type StartRegistrationApiResponse = /** status 200 OK */ Challenge;
export type StartRegistrationApiArg = {
  registration: Registration;
};
export type StartSignInApiResponse = /** status 200 OK */ Challenge;
export type StartSignInApiArg = {
  credentials: Credentials;
};
export type VerifyCodeApiResponse = /** status 200 OK */ Session;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type ResendCodeApiResponse = /** status 200 OK */ Challenge;
export type ResendCodeApiArg = {
  codeResend: CodeResend;
};
export type StartPasswordResetApiResponse = /** status 200 OK */ Challenge;
export type StartPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type CompletePasswordResetApiResponse = /** status 200 OK */ Session;
export type CompletePasswordResetApiArg = {
  passwordReset: PasswordReset;
};
export type RenewSessionApiResponse = /** status 200 OK */ Session;
export type RenewSessionApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ User;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ User;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type StartEmailChangeApiResponse = /** status 200 OK */ Challenge;
export type StartEmailChangeApiArg = {
  emailChangeRequest: EmailChangeRequest;
};
export type CompleteEmailChangeApiResponse = /** status 200 OK */ User;
export type CompleteEmailChangeApiArg = {
  emailChange: EmailChange;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountDeletion: AccountDeletion;
};
export type ListDevicesApiResponse = /** status 200 OK */ Device[];
export type ListDevicesApiArg = void;
export type RevokeDeviceApiResponse = unknown;
export type RevokeDeviceApiArg = {
  deviceId: string;
};
export type SyncRecordsApiResponse = /** status 200 OK */ SyncResponse;
export type SyncRecordsApiArg = {
  syncRequest: SyncRequest;
};
export type Health = {
  status: string;
};
export type ApiError = {
  /** Machine-readable cause. */
  code: string;
  /** A sentence that the app can show. */
  message: string;
  /** Messages by dotted field path, such as `vital_sets.0.spo2`. */
  errors?: {
    [key: string]: string[];
  };
  retry_at?: string;
  attempts_left?: number;
};
export type Challenge = {
  challenge_id: string;
};
export type Registration = {
  email: string;
  password: string;
};
export type Credentials = {
  email: string;
  password: string;
};
export type Role = "emt" | "aemt" | "paramedic" | "student" | "other";
export type User = {
  id: string;
  email: string;
  display_name: string | null;
  role: Role | null;
  tz: string;
  is_supporter: boolean;
  created_at: string;
};
export type Session = {
  token: string;
  user: User;
};
export type CodeVerification = {
  challenge_id: string;
  code: string;
  device_name?: string | null;
};
export type CodeResend = {
  challenge_id: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordReset = {
  challenge_id: string;
  code: string;
  device_name?: string | null;
  new_password: string;
};
export type ProfileUpdate = {
  display_name?: string;
  role?: Role;
  tz?: string;
};
export type PasswordChange = {
  password: string;
  new_password: string;
};
export type EmailChangeRequest = {
  email: string;
  password: string;
};
export type EmailChange = {
  challenge_id: string;
  code: string;
};
export type AccountDeletion = {
  password: string;
};
export type Device = {
  id: string;
  name: string | null;
  is_current: boolean;
  created_at: string;
  last_used_at: string;
};
export type DispatchType =
  | "abdominal_pain"
  | "allergic_reaction"
  | "altered_mental_status"
  | "animal_bite"
  | "assault"
  | "back_pain"
  | "behavioral"
  | "bleeding"
  | "breathing_problem"
  | "burns"
  | "cardiac_arrest"
  | "chest_pain"
  | "choking"
  | "diabetic_problem"
  | "drowning"
  | "electrocution"
  | "entrapment"
  | "eye_problem"
  | "fall"
  | "fire"
  | "hazmat"
  | "headache"
  | "heart_problem"
  | "heat_cold_exposure"
  | "interfacility_transfer"
  | "intercept"
  | "intoxication"
  | "lift_assist"
  | "medical_alarm"
  | "overdose"
  | "penetrating_trauma"
  | "pregnancy"
  | "seizure"
  | "sick_person"
  | "standby"
  | "stroke"
  | "traffic_crash"
  | "traumatic_injury"
  | "unconscious"
  | "unknown_problem"
  | "welfare_check"
  | "other";
export type Setting =
  | "home"
  | "street"
  | "care_facility"
  | "medical_facility"
  | "workplace"
  | "school"
  | "public_place"
  | "outdoors"
  | "other";
export type SafetyFlag =
  | "violence"
  | "weapon"
  | "traffic"
  | "hazmat"
  | "infection_exposure"
  | "fire"
  | "weather"
  | "animal"
  | "difficult_access";
export type Sex = "female" | "male" | "unknown";
export type Disposition =
  | "transported"
  | "refused"
  | "treated_and_released"
  | "deceased"
  | "transferred_care"
  | "cancelled"
  | "no_patient";
export type CallStatus = "saved";
export type VitalSet = {
  id: string;
  offset_min: number | null;
  hr: number | null;
  sbp: number | null;
  dbp: number | null;
  rr: number | null;
  spo2: number | null;
  gcs: number | null;
  glucose: number | null;
};
export type SkillCode =
  | "basic_airway_adjunct"
  | "upper_airway_suction"
  | "supraglottic_airway"
  | "endotracheal_intubation"
  | "endotracheal_suction"
  | "magill_foreign_body_removal"
  | "cricothyrotomy"
  | "oxygen_therapy"
  | "bag_valve_mask_ventilation"
  | "cpap"
  | "capnography"
  | "needle_decompression"
  | "ecg_12_lead_acquisition"
  | "ecg_interpretation"
  | "manual_cpr"
  | "mechanical_cpr"
  | "aed_defibrillation"
  | "manual_defibrillation"
  | "synchronized_cardioversion"
  | "transcutaneous_pacing"
  | "iv_access"
  | "io_access"
  | "fluid_bolus"
  | "oral_sublingual_medication"
  | "nebulized_medication"
  | "intranasal_medication"
  | "auto_injector_medication"
  | "intramuscular_injection"
  | "iv_bolus_medication"
  | "iv_infusion_medication"
  | "bleeding_control"
  | "tourniquet"
  | "wound_packing"
  | "chest_seal"
  | "extremity_splint"
  | "traction_splint"
  | "pelvic_binder"
  | "spinal_motion_restriction"
  | "normal_delivery"
  | "complicated_delivery"
  | "neonatal_resuscitation"
  | "blood_glucose_measurement"
  | "stroke_scale"
  | "mass_casualty_triage"
  | "verbal_deescalation"
  | "physical_restraint";
export type SkillCategory =
  | "airway"
  | "breathing"
  | "cardiac"
  | "vascular_access"
  | "medication"
  | "trauma"
  | "obstetric_neonatal"
  | "assessment_behavioral";
export type CallSkillEntry = {
  skill_code: SkillCode;
  category: SkillCategory;
  success: boolean | null;
  attempt_count: number | null;
  performed_at: string;
  id: string;
};
export type Call = {
  id: string;
  updated_at: string;
  dispatch_type: DispatchType;
  priority: number | null;
  setting: Setting | null;
  safety_flags: SafetyFlag[];
  age_band: number | null;
  sex: Sex | null;
  disposition: Disposition;
  acuity: number | null;
  notes: string;
  reflection: string;
  occurred_at: string;
  shift_id: string | null;
  status: CallStatus;
  is_hidden_from_home: boolean;
  has_follow_up: boolean;
  vital_sets: VitalSet[];
  skill_entries: CallSkillEntry[];
};
export type CheckInKind = "general" | "post_call";
export type CheckIn = {
  id: string;
  updated_at: string;
  kind: CheckInKind;
  mood: number | null;
  stress: number | null;
  energy: number | null;
  alertness: number | null;
  sleep_hours: number | null;
  note: string | null;
  call_id: string | null;
  created_at: string;
};
export type JournalEntry = {
  id: string;
  updated_at: string;
  prompt_id: string | null;
  body: string;
  call_id: string | null;
  is_conflict_copy: boolean;
  created_at: string;
};
export type ShiftType = "day" | "night" | "24h" | "other";
export type Shift = {
  id: string;
  updated_at: string;
  starts_at: string;
  ends_at: string;
  agency_label: string;
  type: ShiftType;
  tz: string;
  series_id: string | null;
};
export type SkillEntry = {
  id: string;
  updated_at: string;
  skill_code: SkillCode;
  category: SkillCategory;
  success: boolean | null;
  attempt_count: number | null;
  performed_at: string;
  is_simulated: boolean;
};
export type RecordLists = {
  calls: Call[];
  check_ins: CheckIn[];
  journal_entries: JournalEntry[];
  shifts: Shift[];
  skill_entries: SkillEntry[];
};
export type RecordType =
  "calls" | "check_ins" | "journal_entries" | "shifts" | "skill_entries";
export type Deletion = {
  record_type: RecordType;
  id: string;
  updated_at: string;
};
export type RejectedRecord = {
  record_type: RecordType;
  id: string;
  errors: {
    [key: string]: string[];
  };
};
export type RecordReference = {
  record_type: RecordType;
  id: string;
};
export type SyncResponse = {
  /** An opaque sync position. */
  cursor: string;
  has_more: boolean;
  changes: RecordLists;
  deletions: Deletion[];
  rejected_records: RejectedRecord[];
  /** The sent versions that lost. `changes` or `deletions` holds each winner. */
  superseded_records: RecordReference[];
};
export type VitalSetInput = {
  id: string;
  offset_min?: number | null;
  hr?: number | null;
  sbp?: number | null;
  dbp?: number | null;
  rr?: number | null;
  spo2?: number | null;
  gcs?: number | null;
  glucose?: number | null;
};
export type CallSkillEntryInput = {
  skill_code: SkillCode;
  category?: SkillCategory;
  success?: boolean | null;
  attempt_count?: number | null;
  performed_at: string;
  id: string;
};
export type CallChange = {
  id: string;
  updated_at: string;
  dispatch_type: DispatchType;
  priority?: number | null;
  setting?: Setting | null;
  safety_flags?: SafetyFlag[];
  age_band?: number | null;
  sex?: Sex | null;
  disposition: Disposition;
  acuity?: number | null;
  notes?: string;
  reflection?: string;
  occurred_at: string;
  shift_id?: string | null;
  status?: CallStatus;
  is_hidden_from_home?: boolean;
  has_follow_up?: boolean;
  vital_sets?: VitalSetInput[];
  skill_entries?: CallSkillEntryInput[];
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
};
export type CheckInChange = {
  id: string;
  updated_at: string;
  kind?: CheckInKind;
  mood?: number | null;
  stress?: number | null;
  energy?: number | null;
  alertness?: number | null;
  sleep_hours?: number | null;
  note?: string | null;
  call_id?: string | null;
  created_at: string;
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
};
export type JournalEntryChange = {
  id: string;
  updated_at: string;
  prompt_id?: string | null;
  body: string;
  call_id?: string | null;
  is_conflict_copy?: boolean;
  created_at: string;
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
};
export type ShiftChange = {
  id: string;
  updated_at: string;
  starts_at: string;
  ends_at: string;
  agency_label?: string;
  type: ShiftType;
  tz?: string;
  series_id?: string | null;
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
};
export type SkillEntryChange = {
  id: string;
  updated_at: string;
  skill_code: SkillCode;
  category?: SkillCategory;
  success?: boolean | null;
  attempt_count?: number | null;
  performed_at: string;
  is_simulated?: boolean;
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
};
export type RecordChanges = {
  calls?: CallChange[];
  check_ins?: CheckInChange[];
  journal_entries?: JournalEntryChange[];
  shifts?: ShiftChange[];
  skill_entries?: SkillEntryChange[];
};
export type DeletionChange = {
  id: string;
  updated_at: string;
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
  record_type: RecordType;
};
export type SyncRequest = {
  /** An opaque sync position. */
  cursor?: string | null;
  device_id: string;
  changes?: RecordChanges;
  deletions?: DeletionChange[];
};
export const {
  useGetHealthQuery,
  useStartRegistrationMutation,
  useStartSignInMutation,
  useVerifyCodeMutation,
  useResendCodeMutation,
  useStartPasswordResetMutation,
  useCompletePasswordResetMutation,
  useRenewSessionMutation,
  useSignOutMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useStartEmailChangeMutation,
  useCompleteEmailChangeMutation,
  useDeleteAccountMutation,
  useListDevicesQuery,
  useRevokeDeviceMutation,
  useSyncRecordsMutation,
} = injectedRtkApi;
