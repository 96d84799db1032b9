import '@test/setup/listLayoutMock';

import { FlashList } from '@shopify/flash-list';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderWithStore } from '@test/render/renderWithStore';

import { RecordList } from './RecordList';

const RECORDS = Array.from({ length: 1_500 }, (_, index) => ({ id: `record-${index}` }));

async function renderList() {
  await renderWithStore(<RecordList data={RECORDS} renderItem={() => null} />);
  return screen.UNSAFE_getByType(FlashList.type);
}

it('starts with only the first rows of a long list', async () => {
  const list = await renderList();

  expect(list.props.data).toEqual(RECORDS.slice(0, 500));
});

it('adds rows each time that the end is reached, up to the last row', async () => {
  const list = await renderList();

  await fireEventAsync(list, 'endReached');
  await fireEventAsync(list, 'endReached');

  expect(list.props.data).toEqual(RECORDS);
});
