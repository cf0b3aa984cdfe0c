import { where } from 'firebase/firestore';
import { ALLOWED, DENIED, setUpRulesTest } from './setUpRulesTest';

const { getClient } = setUpRulesTest();

test.each([
  ['admin', 'failed', ALLOWED],
  ['admin', 'pending', DENIED],
  ['officer-roads', 'failed', DENIED],
  ['citizen-a', 'failed', DENIED],
])(
  "a list by %s of a cause's %s messages is %s",
  async (uid, status, expected) => {
    expect(
      await getClient(uid).listDocuments(
        'queuedSms',
        where('causeId', '==', 'first'),
        where('status', '==', status),
      ),
    ).toBe(expected);
  },
);
