import { buildSighting } from '../../../test/builders/buildSighting';
import { describeConflict } from './describeConflict';

const conflict = { rowNumber: 2, storedSighting: buildSighting() };

test('does not name the time of a row that gives only a date', () => {
  const fileSighting = buildSighting({ observedAt: '2026-01-09T12:00:00+02:00', notes: 'Changed' });

  expect(describeConflict({ ...conflict, fileSighting, precision: 'date' })).toBe('Differs in notes');
});

test('does not name coordinates that a spreadsheet only rounded', () => {
  const fileSighting = buildSighting({ lat: -24.9950001, count: 2 });

  expect(describeConflict({ ...conflict, fileSighting, precision: 'instant' })).toBe('Differs in count');
});
