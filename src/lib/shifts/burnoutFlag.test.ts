import { evaluateBurnoutFlag, exceedsPreviousWeeks } from './burnoutFlag';
import { describeBurnoutFlag } from './describeBurnoutFlag';

/** Each list is in ascending order and ends with the current week. */
function evaluateWeeks({ hours = [], calls = [] }) {
  const weeklyLoads = Array.from({ length: Math.max(hours.length, calls.length) }, (_, index) => ({
    shiftHours: hours[index] ?? 0,
    callCount: calls[index] ?? 0,
  }));
  return evaluateBurnoutFlag(weeklyLoads);
}

describe('evaluateBurnoutFlag', () => {
  it('raises the flag above 60 hours', () => {
    expect(evaluateWeeks({ hours: [60.5] })).toMatchObject({ hours: { value: 60.5 }, calls: null });
  });

  it('raises the flag when calls rise more than 30%', () => {
    expect(evaluateWeeks({ calls: [10, 14] })).toMatchObject({
      hours: null,
      calls: { value: 14, previousValue: 10 },
    });
  });

  it.each([
    ['exactly 60 hours', { hours: [60] }],
    ['a rise of exactly 30%', { calls: [10, 13] }],
    ['a previous week without calls', { calls: [10, 0, 25] }],
  ])('raises no flag for %s', (_, weeks) => {
    expect(evaluateWeeks(weeks)).toBeNull();
  });

  it('excludes weeks without shifts from the usual range', () => {
    expect(evaluateWeeks({ hours: [0, 48, 0, 65, 55, 72] }).hours.usualRange).toEqual({ min: 48, max: 65 });
  });

  it('has no usual range with fewer than three active weeks', () => {
    expect(evaluateWeeks({ hours: [0, 48, 55, 72] }).hours.usualRange).toBeNull();
  });
});

describe('exceedsPreviousWeeks', () => {
  const rotationHours = [55, 48, 65, 55, 48, 65, 55, 48];

  it('is false for the recurring 65-hour week of a 24/48 rotation', () => {
    expect(exceedsPreviousWeeks(evaluateWeeks({ hours: [...rotationHours, 65] }))).toBe(false);
  });

  it('is true when the hours exceed each previous week', () => {
    expect(exceedsPreviousWeeks(evaluateWeeks({ hours: [...rotationHours, 72] }))).toBe(true);
  });

  it('is true when flagged calls exceed each previous week', () => {
    expect(exceedsPreviousWeeks(evaluateWeeks({ calls: [20, 15, 21] }))).toBe(true);
  });

  it('ignores a maximum in the metric that did not raise the flag', () => {
    expect(exceedsPreviousWeeks(evaluateWeeks({ hours: [65, 65], calls: [20, 21] }))).toBe(false);
  });
});

describe('describeBurnoutFlag', () => {
  it('states both figures and both usual ranges', () => {
    const flag = evaluateWeeks({ hours: [48, 65, 55, 72], calls: [18, 22, 15, 24] });

    expect(describeBurnoutFlag(flag)).toEqual({
      title: 'A heavy week: 72 hours scheduled, 24 calls',
      message: 'Last week had 15 calls. Your usual week is 48–65 hours and 15–22 calls.',
    });
  });

  it('states one number for a constant history', () => {
    const flag = evaluateWeeks({ hours: [48, 48, 48, 72] });

    expect(describeBurnoutFlag(flag).message).toBe('Your usual week is 48 hours.');
  });
});
