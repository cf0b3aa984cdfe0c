import ICAL from 'ical.js';
import { createI18n } from '../../src/i18n/createI18n';
import { buildCalendarFile } from '../../src/screens/appointments/buildCalendarFile';
import { buildService, buildVisitDetails } from '../fixtures/appointments';

const { t } = createI18n('ar');

function buildAppointment(overrides = {}) {
  return {
    id: 'first',
    serviceName: buildService(),
    visitDetails: buildVisitDetails(),
    start: new Date('2027-03-10T23:30+04:00'),
    end: new Date('2027-03-11T00:00+04:00'),
    localDate: '2027-03-10',
    code: '123456',
    createdAt: new Date('2027-03-01T00:00Z'),
    updatedAt: new Date('2027-03-01T00:00Z'),
    ...overrides,
  };
}

function buildText(overrides) {
  return buildCalendarFile(buildAppointment(overrides), 'ar', t).text;
}

function parseEvent(text) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  return new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
}

test('an independent parser reads the start and end instants', () => {
  const { startDate, endDate } = parseEvent(buildText());

  expect([String(startDate), String(endDate)]).toEqual([
    '2027-03-10T19:30:00Z',
    '2027-03-10T20:00:00Z',
  ]);
});

test('an independent parser reads the Arabic service, office and documents', () => {
  const { summary, location, description } = parseEvent(buildText());

  expect({ summary, location, description }).toEqual({
    summary: 'تصريح حفر طريق',
    location: 'مركز خدمات الخوير - شارع الوزارات، مبنى 12',
    description: expect.stringContaining('البطاقة الشخصية\nمخطط الموقع'),
  });
});

test('delimiters and property names in a text stay text', () => {
  const ar = 'أصل; صورة, C:\\ملف\nEND:VEVENT\nBEGIN:VEVENT 📄';
  const visitDetails = buildVisitDetails({
    requiredDocuments: { ar, en: 'ID' },
  });

  expect(parseEvent(buildText({ visitDetails })).description).toContain(ar);
});

test('no line exceeds 75 octets', () => {
  const lines = buildText().split('\r\n');

  expect(lines.filter(line => Buffer.byteLength(line) > 75)).toEqual([]);
});

test('a rescheduled appointment keeps its uid and has a higher sequence', () => {
  const original = parseEvent(buildText());

  const rescheduled = parseEvent(
    buildText({ updatedAt: new Date('2027-03-02T00:00Z') }),
  );

  expect(rescheduled.uid).toBe(original.uid);
  expect(rescheduled.sequence).toBeGreaterThan(original.sequence);
});

test('changed visit details have a higher sequence', () => {
  const [originalEvent, changedEvent] = [1, 2].map(version =>
    parseEvent(
      buildText({ visitDetails: { ...buildVisitDetails(), version } }),
    ),
  );

  expect(changedEvent.sequence).toBeGreaterThan(originalEvent.sequence);
});

test('an appointment without visit details has no location', () => {
  expect(
    parseEvent(buildText({ visitDetails: undefined })).location,
  ).toBeNull();
});

test('calls no crypto.randomUUID, which Hermes lacks', () => {
  const randomUuidSpy = jest.spyOn(globalThis.crypto, 'randomUUID');

  buildText();

  expect(randomUuidSpy).not.toHaveBeenCalled();
});
