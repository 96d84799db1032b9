import { screen } from '@testing-library/react-native';

import { renderWithStore } from '@test/render/renderWithStore';

import { PickerField } from './PickerField';

it('has a control that is not fully transparent, so that screen readers can reach it', async () => {
  await renderWithStore(
    <PickerField label="Role" placeholder="Choose" options={[]} value={null} onChange={jest.fn()} />,
  );

  expect(screen.getByLabelText('Role')).toBeVisible();
});
