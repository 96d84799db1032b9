import {
  ATTEMPT_COUNT_LIMITS,
  MAX_TEXT_LENGTHS,
  MAX_VITAL_SETS,
  PASSWORD_LENGTH_LIMITS,
  RATING_LIMITS,
  SLEEP_HOURS_LIMITS,
  VITAL_LIMITS,
} from './limits';
import openapi from '../../server/openapi.json';

/** `path` is a schema name and a field name, such as `Call.notes`. */
function getFieldSchema(path: string) {
  const [schemaName, fieldName] = path.split('.');
  return openapi.components.schemas[schemaName].properties[fieldName];
}

it.each([
  ...Object.entries(VITAL_LIMITS).map(([fieldName, limits]) => [`VitalSet.${fieldName}`, limits]),
  ...['mood', 'stress', 'energy', 'alertness'].map((fieldName) => [`CheckIn.${fieldName}`, RATING_LIMITS]),
  ['CheckIn.sleep_hours', SLEEP_HOURS_LIMITS],
  ['CallSkillEntry.attempt_count', ATTEMPT_COUNT_LIMITS],
  ['SkillEntry.attempt_count', ATTEMPT_COUNT_LIMITS],
])("matches the server's range of %s", (path, { min, max }) => {
  expect(getFieldSchema(path)).toMatchObject({ minimum: min, maximum: max });
});

it.each([
  ['Call.notes', MAX_TEXT_LENGTHS.notes],
  ['Call.reflection', MAX_TEXT_LENGTHS.reflection],
  ['JournalEntry.body', MAX_TEXT_LENGTHS.journalBody],
  ['CheckIn.note', MAX_TEXT_LENGTHS.checkInNote],
  ['MessageInput.body', MAX_TEXT_LENGTHS.message],
  ['SharedCallInput.comment', MAX_TEXT_LENGTHS.message],
  ['ReplyInput.body', MAX_TEXT_LENGTHS.message],
  ['SupportRequestInput.message', MAX_TEXT_LENGTHS.message],
  ['ReportInput.details', MAX_TEXT_LENGTHS.message],
  ['AiMessageInput.text', MAX_TEXT_LENGTHS.message],
  ['CommunityInput.name', MAX_TEXT_LENGTHS.label],
  ['Shift.agency_label', MAX_TEXT_LENGTHS.label],
  ['ProfileUpdate.display_name', MAX_TEXT_LENGTHS.label],
])("matches the server's maximum length of %s", (path, maxLength) => {
  expect(getFieldSchema(path)).toMatchObject({ maxLength });
});

it("matches the server's password length", () => {
  const { min, max } = PASSWORD_LENGTH_LIMITS;

  expect(getFieldSchema('Registration.password')).toMatchObject({ minLength: min, maxLength: max });
});

it("matches the server's step of sleep_hours", () => {
  expect(getFieldSchema('CheckIn.sleep_hours').multipleOf).toBe(SLEEP_HOURS_LIMITS.step);
});

it("matches the server's maximum number of vital sets", () => {
  expect(getFieldSchema('Call.vital_sets').maxItems).toBe(MAX_VITAL_SETS);
});
