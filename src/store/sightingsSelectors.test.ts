import { buildSighting } from '../../test/builders/buildSighting';
import { launchStore } from '../../test/builders/launchStore';
import { formatMonthHeading } from '../sightings/formatDates';
import { createEditFormValues } from '../sightings/formValues';
import { isMonthHeading } from '../sightings/listItems';
import { selectLastSighting, selectListItems, selectSeenSpecies } from './sightingsSelectors';
import { saveSighting } from './sightingThunks';

const sightings = [
  buildSighting({ id: 'december', observedAt: '2025-12-31T20:00:00-08:00' }),
  buildSighting({ id: 'newYear', observedAt: '2026-01-01T00:30:00+02:00', speciesId: 'boomslang' }),
  buildSighting({ id: 'earlier', observedAt: '2026-01-09T10:00:00+02:00' }),
  buildSighting({ id: 'later', observedAt: '2026-01-09T09:00:00+00:00' }),
];

function getLabels(...parameters: Parameters<typeof selectListItems>) {
  return selectListItems(...parameters).map(item => (isMonthHeading(item) ? formatMonthHeading(item) : item.id));
}

test('lists newest first under one heading for each month', async () => {
  const state = (await launchStore({ sightings })).getState();

  expect(getLabels(state, null)).toEqual(['January 2026', 'later', 'earlier', 'newYear', 'December 2025', 'december']);
});

test('moves a sighting whose date was changed', async () => {
  const app = await launchStore({ sightings });

  await app.dispatch(saveSighting({ ...createEditFormValues(sightings[3]), date: '2026-01-05' }));

  expect(getLabels(app.getState(), null).slice(1, 4)).toEqual(['earlier', 'later', 'newYear']);
});

test('filters by species', async () => {
  const state = (await launchStore({ sightings })).getState();

  expect(getLabels(state, 'boomslang')).toEqual(['January 2026', 'newYear']);
});

test('returns the same list items until the sightings change', async () => {
  const state = (await launchStore({ sightings })).getState();

  expect(selectListItems({ ...state }, 'boomslang')).toBe(selectListItems(state, 'boomslang'));
});

test('counts distinct species, and the sightings of each', async () => {
  const state = (await launchStore({ sightings })).getState();

  expect(selectSeenSpecies(state).map(({ sightingCount }) => sightingCount)).toEqual([3, 1]);
});

test('finds the last sighting of a species', async () => {
  const state = (await launchStore({ sightings })).getState();

  expect(selectLastSighting(state, 'puff-adder')?.id).toBe('later');
});

test('finds no last sighting of a species that was never seen', async () => {
  const state = (await launchStore({ sightings })).getState();

  expect(selectLastSighting(state, 'cape-cobra')).toBeUndefined();
});
