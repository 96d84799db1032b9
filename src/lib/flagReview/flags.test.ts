import { createReviewedText, findUnresolvedFlags, redactUnresolvedFlags } from './flags';

function listFlaggedTexts(value, isStrict) {
  return findUnresolvedFlags(value, isStrict).map((flag) => flag.text);
}

it('merges repeated text into one flag', () => {
  const flags = findUnresolvedFlags({ text: 'Call 555-201-3344, again 555-201-3344', confirmedTexts: [] });

  expect(flags.map((flag) => flag.spans.length)).toEqual([2]);
});

it('flags only the identifiers that were added to saved text', () => {
  const savedValue = createReviewedText('Poison control is 800-222-1222');

  const editedValue = { ...savedValue, text: `Callback 555-201-3344. ${savedValue.text}` };

  expect(listFlaggedTexts(editedValue)).toEqual(['555-201-3344']);
});

describe('strict mode', () => {
  it.each(['1/22/2027', '03:15', '47yoM'])('allows only redaction of %s', (identifier) => {
    const flags = findUnresolvedFlags({ text: `Seen at ${identifier}`, confirmedTexts: [identifier] }, true);

    expect(flags).toMatchObject([{ canConfirm: false }]);
  });

  it('accepts a confirmed phone number', () => {
    expect(listFlaggedTexts({ text: 'Call 800-222-1222', confirmedTexts: ['800-222-1222'] }, true)).toEqual(
      [],
    );
  });
});

describe('redactUnresolvedFlags', () => {
  it('redacts an identifier that another redaction exposes', () => {
    const text = redactUnresolvedFlags({ text: 'cell 5552013344 ms. stone refused', confirmedTexts: [] });

    expect(text).toBe('cell [phone] ms. [name] refused');
  });

  it('keeps confirmed text', () => {
    const text = redactUnresolvedFlags({
      text: 'Maria called 800-222-1222',
      confirmedTexts: ['800-222-1222'],
    });

    expect(text).toBe('[name] called 800-222-1222');
  });
});
