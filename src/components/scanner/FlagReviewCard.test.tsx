import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { useFlagReview } from '@/hooks/drafts/useFlagReview';
import { renderWithStore } from '@test/render/renderWithStore';

import { FlagReviewCard } from './FlagReviewCard';

function Review({ text, ...options }) {
  const [value, setValue] = useState({ text, confirmedTexts: [] });
  return <FlagReviewCard review={useFlagReview(value, setValue, options)} />;
}

it('shows no flag before the text is checked', async () => {
  await renderWithStore(<Review text="pt John Smith" />);

  expect(screen.queryByRole('heading', { name: 'Possible patient info' })).toBeNull();
});

it('offers only redaction for an exact age in strict mode', async () => {
  await renderWithStore(<Review text="47yoM" isStrict isAlwaysOpen />);

  expect(screen.getByRole('button')).toHaveAccessibleName(/^Redact 47/);
});

it('counts the flags beyond the first eight', async () => {
  const text = Array.from({ length: 10 }, (_, index) => `555-201-334${index}`).join(' and ');

  await renderWithStore(<Review text={text} isAlwaysOpen />);

  expect(screen.getByText('2 more after these')).toBeOnTheScreen();
});
