import { createTestStore } from '@test/store/createTestStore';

import { signOut } from '../session/endSession';

it('deletes temporary files when the account opens and again when it closes', async () => {
  const { store, services } = await createTestStore();

  await store.dispatch(signOut());

  expect(services.files.deleteTemporaryFiles).toHaveBeenCalledTimes(2);
});
