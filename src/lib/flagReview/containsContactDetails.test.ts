import { containsContactDetails } from './containsContactDetails';

it.each(['555-201-3344', 'jsmith@example.com', 'at 12 Oak St', 'MRN 44-82-19', 'pt John Smith [phone]'])(
  'matches "%s"',
  (text) => {
    expect(containsContactDetails(text)).toBe(true);
  },
);

it('ignores names, dates and ages', () => {
  expect(containsContactDetails('Dana Ruiz covered March 14 so I could see my 6 year old.')).toBe(false);
});
