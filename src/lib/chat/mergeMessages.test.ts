import fc from 'fast-check';

import { buildDeletedMessage, buildMessage } from '@test/factories/communities';

import { mergeMessages } from './mergeMessages';

it('gives the same result for any order and repetition of deliveries', () => {
  const [first, second, third] = [buildMessage(), buildMessage(), buildMessage()];
  const deletedSecond = buildDeletedMessage(second);
  const deliveries = [first, first, second, second, deletedSecond, third];

  fc.assert(
    fc.property(fc.shuffledSubarray(deliveries, { minLength: deliveries.length }), (shuffled) => {
      const merged = shuffled.reduce<typeof deliveries>(
        (current, message) => mergeMessages(current, [message]),
        [],
      );

      expect(merged).toEqual([first, deletedSecond, third]);
    }),
  );
});
