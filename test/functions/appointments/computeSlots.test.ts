import fc from 'fast-check';
import { isWithinOpeningHours } from '../../../domain/appointments/openingHours';
import { areTemplatesOverlapping } from '../../../domain/appointments/slotTemplate';
import {
  formatMinuteOfDay,
  getMinuteOfDay,
} from '../../../domain/appointments/timeOfDay';
import { MINUTE_MS } from '../../../domain/dateTime';
import { addDaysToLocalDate, getWeekdayIndex } from '../../../domain/localDate';
import { computeSlots } from '../../../functions/src/appointments/computeSlots';
import { parseSlotId } from '../../../functions/src/appointments/slotId';
import {
  formatLocalDate,
  formatLocalTime,
} from '../../../functions/src/settings/localTime';
import {
  buildOfficeClosure,
  buildService,
  buildSlotTemplate,
} from '../../fixtures/appointments';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 150 };

const daylightSavingChangeArbitrary = fc.constantFrom(
  ['Africa/Cairo', '2027-04-30'],
  ['Africa/Cairo', '2027-10-28'],
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
);
const dayArbitrary = fc.tuple(
  fc.constantFrom(
    'Asia/Muscat',
    'Asia/Kathmandu',
    'Africa/Cairo',
    'Pacific/Auckland',
  ),
  fc.nat(364).map(dayIndex => addDaysToLocalDate('2027-01-01', dayIndex)),
);
const templateArbitrary = fc
  .tuple(
    fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 4 }),
    fc.uniqueArray(fc.nat(24 * 60 - 1), { minLength: 2, maxLength: 2 }),
  )
  .map(([weekdays, minutes]) => {
    const [startTime, endTime] = minutes.map(formatMinuteOfDay).sort();
    return buildSlotTemplate({ weekdays, startTime, endTime });
  });
const templatesArbitrary = fc
  .array(templateArbitrary, { minLength: 1, maxLength: 5 })
  .map(templates =>
    templates.filter(
      (template, index) =>
        !templates
          .slice(0, index)
          .some(other => areTemplatesOverlapping(template, other)),
    ),
  );

function buildSchedule(overrides = {}) {
  return {
    service: buildService(),
    templates: [buildSlotTemplate()],
    closures: [],
    timeZone: 'Asia/Muscat',
    ...overrides,
  };
}

function assertForEverySchedule(assertProperty) {
  fc.assert(
    fc.property(
      fc.oneof(dayArbitrary, daylightSavingChangeArbitrary),
      templatesArbitrary,
      fc.integer({ min: 5, max: 120 }),
      ([timeZone, localDate], templates, slotMinutes) => {
        const service = buildService({ slotMinutes });
        assertProperty(
          buildSchedule({ service, templates, timeZone }),
          localDate,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
}

function assertForEverySlot(assertProperty) {
  assertForEverySchedule((schedule, localDate) =>
    computeSlots(schedule, localDate).forEach(slot =>
      assertProperty(slot, schedule),
    ),
  );
}

test('every slot lasts slotMinutes', () => {
  assertForEverySlot(({ start, end }, { service }) =>
    expect(end - start).toBe(service.slotMinutes * MINUTE_MS),
  );
});

test('every slot shows its start in the time zone', () => {
  assertForEverySlot((slot, { timeZone }) =>
    expect(slot).toMatchObject({
      localDate: formatLocalDate(slot.start, timeZone),
      localTime: formatLocalTime(slot.start, timeZone),
    }),
  );
});

test('every slot is within opening hours', () => {
  assertForEverySlot((slot, { templates }) =>
    expect(isWithinOpeningHours(templates, slot)).toBe(true),
  );
});

test('every slot id parses to its service and interval', () => {
  assertForEverySlot(({ id, serviceId, start, end }) =>
    expect(parseSlotId(id)).toEqual({ serviceId, start, end }),
  );
});

test('no slot starts before the previous one ends', () => {
  assertForEverySchedule((schedule, localDate) => {
    const slots = computeSlots(schedule, localDate);

    expect(
      slots.slice(1).filter((slot, index) => slot.start < slots[index].end),
    ).toEqual([]);
  });
});

test('with a fixed UTC offset, each template gives every whole slot that fits', () => {
  assertForEverySchedule((schedule, localDate) => {
    const expectedCount = schedule.templates
      .filter(({ weekdays }) => weekdays.includes(getWeekdayIndex(localDate)))
      .map(
        ({ startTime, endTime }) =>
          getMinuteOfDay(endTime) - getMinuteOfDay(startTime),
      )
      .reduce(
        (count, minutes) =>
          count + Math.floor(minutes / schedule.service.slotMinutes),
        0,
      );

    expect(
      computeSlots({ ...schedule, timeZone: 'Asia/Muscat' }, localDate),
    ).toHaveLength(expectedCount);
  });
});

test.each([null, 'roads'])(
  'a closure with departmentId=%s removes every slot',
  departmentId => {
    assertForEverySchedule((schedule, localDate) => {
      const closures = [
        buildOfficeClosure({
          departmentId,
          startDate: localDate,
          endDate: localDate,
        }),
      ];

      expect(computeSlots({ ...schedule, closures }, localDate)).toEqual([]);
    });
  },
);

test('undated templates have no effect on the dates of a dated one', () => {
  assertForEverySchedule((schedule, localDate) => {
    const datedTemplate = buildSlotTemplate({
      validFrom: localDate,
      validTo: localDate,
    });
    const templates = [...schedule.templates, datedTemplate];

    expect(computeSlots({ ...schedule, templates }, localDate)).toEqual(
      computeSlots({ ...schedule, templates: [datedTemplate] }, localDate),
    );
  });
});

test('a dated template has no effect after its last date', () => {
  assertForEverySchedule((schedule, localDate) => {
    const templates = [
      ...schedule.templates,
      buildSlotTemplate({ validTo: addDaysToLocalDate(localDate, -1) }),
    ];

    expect(computeSlots({ ...schedule, templates }, localDate)).toEqual(
      computeSlots(schedule, localDate),
    );
  });
});

test('omits the hour that daylight saving skips', () => {
  const schedule = buildSchedule({
    timeZone: 'Africa/Cairo',
    templates: [
      buildSlotTemplate({
        weekdays: [5],
        startTime: '00:00',
        endTime: '02:00',
      }),
    ],
  });

  expect(computeSlots(schedule, '2027-04-30')).toMatchObject([
    { localTime: '01:00' },
    { localTime: '01:30' },
  ]);
});
