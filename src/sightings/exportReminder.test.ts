import { buildSighting } from '../../test/builders/buildSighting';
import { isExportReminderDue } from './exportReminder';

const nowMs = Date.parse('2026-06-01T00:00:00Z');

function getPastTime(dayCount: number) {
  return new Date(nowMs - dayCount * 86_400_000).toISOString();
}

test.each([
  ['was saved 31 days ago and never exported', 31, null, true],
  ['was saved 29 days ago and never exported', 29, null, false],
  ['was exported after it was saved', 40, getPastTime(35), false],
  ['was changed after the last export', 35, getPastTime(40), true],
  ['has only an export made while the clock was ahead', 35, getPastTime(-400), true],
])('decides whether the reminder is due for a sighting that %s', (_description, ageDays, lastExportAt, expected) => {
  const sighting = buildSighting({ observedAt: '2001-01-01T10:00:00+02:00', updatedAt: getPastTime(ageDays) });

  expect(isExportReminderDue([sighting], { exportReminder: true, lastExportAt }, nowMs)).toBe(expected);
});

test('is never due while the reminder is off', () => {
  expect(isExportReminderDue([buildSighting()], { exportReminder: false, lastExportAt: null }, nowMs)).toBe(false);
});
