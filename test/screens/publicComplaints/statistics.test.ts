import { screen } from '@testing-library/react-native';
import { lightFormat } from 'date-fns';
import { computeDepartmentStatistics } from '../../../functions/src/statistics/computeDepartmentStatistics';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

/** Roads has 5 resolved complaints, and water has 1. */
async function openComputedStatistics() {
  const now = new Date(`${lightFormat(new Date(), 'yyyy-MM')}-15T12:00Z`);
  const resolution = {
    status: 'closed',
    createdAt: now,
    resolvedAt: now,
    resolutionDays: 2.5,
    isResolvedOnTime: true,
    rating: 4,
  } as const;
  await writeComplaints(server, [
    ...Array(4).fill(resolution),
    { ...resolution, isResolvedOnTime: false, rating: 5 },
    { ...resolution, departmentId: 'water', categoryId: 'water-leak' },
    { createdAt: now },
  ]);
  await computeDepartmentStatistics(server.createContext(null, { now }));
  await launchApp();

  await pressControls('Complaints', 'Department statistics');
}

test('a guest sees the figures with their sample sizes', async () => {
  await openComputedStatistics();

  expect(await screen.findByText('Resolved on time (of 5)')).toBeOnTheScreen();
  for (const expectedText of ['6', '5', /80%/, '4.2 out of 5', '2.5']) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('no mean of fewer than 5 cases is shown', async () => {
  await openComputedStatistics();

  await screen.findByText('Resolved on time (of 5)');
  expect(screen.queryByText(/\(of 1\)/)).toBeNull();
});

test('a month that is not computed yet says when figures are updated', async () => {
  await launchApp();

  await pressControls('More', 'Department statistics');

  expect(
    await screen.findByText(/^Figures are updated once a day/),
  ).toBeOnTheScreen();
});
