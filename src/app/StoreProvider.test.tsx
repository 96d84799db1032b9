import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { selectUser } from '@/store/session/selectors';
import { buildUser } from '@test/factories/records';
import { renderWithStore } from '@test/render/renderWithStore';

function UserEmail() {
  return <Text>{useAppSelector(selectUser)?.email}</Text>;
}

function ApiUrl() {
  return <Text>{useServices().apiUrl}</Text>;
}

it('provides the store', async () => {
  await renderWithStore(<UserEmail />, { user: buildUser({ email: 'medic@example.com' }) });

  expect(screen.getByText('medic@example.com')).toBeOnTheScreen();
});

it('provides the services', async () => {
  const { services } = await renderWithStore(<ApiUrl />);

  expect(screen.getByText(services.apiUrl)).toBeOnTheScreen();
});
