import { createItemDateSchema } from '../../../domain/lostFound/contracts';

const itemDateSchema = createItemDateSchema('2027-03-10');

test('accepts the current date', () => {
  expect(itemDateSchema.parse('2027-03-10')).toBe('2027-03-10');
});

test('names the reason for a future date', () => {
  expect(itemDateSchema.safeParse('2027-03-11').error.issues).toMatchObject([
    { params: { reason: 'future-item-date' } },
  ]);
});
