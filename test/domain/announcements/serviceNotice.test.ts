import {
  getNoticePhase,
  sortNotices,
} from '../../../domain/announcements/serviceNotice';

test.each([
  [999, 'upcoming'],
  [1000, 'active'],
  [1999, 'active'],
  [2000, 'ended'],
])('at %i ms, a notice from 1000 to 2000 ms is %s', (nowMs, expectedPhase) => {
  const interval = { startsAt: new Date(1000), endsAt: new Date(2000) };

  expect(getNoticePhase(interval, new Date(nowMs))).toBe(expectedPhase);
});

test.each([
  [[], ['muttrah', 'governorate', 'seeb']],
  [['seeb'], ['governorate', 'seeb', 'muttrah']],
])(
  'preferredDistrictIds=%j sorts notices as %j',
  (districtIds, expectedIds) => {
    const notices = [
      { id: 'seeb', districtIds: ['seeb'], startsAt: new Date(3) },
      { id: 'governorate', districtIds: [], startsAt: new Date(2) },
      { id: 'muttrah', districtIds: ['muttrah'], startsAt: new Date(1) },
    ];

    expect(sortNotices(notices, districtIds).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  },
);
