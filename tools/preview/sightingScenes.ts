import type { Page } from 'playwright-core';
import { findControl, pressButton, selectSpecies } from './pageActions';
import { chainSteps, createPressStep, createScrollStep, createTabStep, type Scene, type Scenes } from './scene';
import { chooseImportFile, fillField, findSightingRows, swipeRow } from './sightingActions';

type Step = NonNullable<Scene['show']>;

const SAMPLE_LIST = { sightings: '24' };

/** Its last row has the ID of the first sample sighting. */
const MIXED_CSV = [
  'sighting_id,common_name,scientific_name,observed_at,place,latitude,longitude,count,weather',
  ',Cape Cobra,Naja nivea,2025-03-14 16:05,Môrester,-32.4249,19.2241,1,Hot',
  ',Mozambique Spitting Cobra,,2025-02-02 19:40,Hluhluwe,,,2,',
  ',King Cobra,Ophiophagus hannah,2024-12-20 09:15,Agumbe,13.5,75.1,1,',
  ',Boomslang,,last Tuesday,Knysna,,,1,',
  ',Puff Adder,,2025-01-05 07:30,Cederberg,-132.4,19.2,1,',
  '5a3b1e00-0000-4000-8000-000000000000,Mole Snake,,2025-01-01 12:00,De Hoop,,,1,',
].join('\n');

function createListScene(query: Scene['query'], ...steps: Step[]): Scene {
  return { query, show: chainSteps(createTabStep('My List'), ...steps) };
}

function createEditorScene(query: Scene['query'], ...steps: Step[]): Scene {
  const openEditor = chainSteps(
    page => selectSpecies(page, 'Mozambique Spitting Cobra'),
    createPressStep('Add sighting'),
  );
  return { query, show: chainSteps(openEditor, ...steps) };
}

function createImportScene(query: Scene['query'], content: string, ...steps: Step[]): Scene {
  return createListScene(query, createPressStep('Import'), page => chooseImportFile(page, content), ...steps);
}

function createFillStep(textsByLabel: Record<string, string>): Step {
  return chainSteps(
    ...Object.entries(textsByLabel).map(
      ([label, text]): Step =>
        page =>
          fillField(page, label, text),
    ),
  );
}

function createRevealStep(text: string | RegExp): Step {
  return page =>
    page
      .getByText(text)
      .first()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function swipeFirstRow(page: Page): Promise<void> {
  return swipeRow(page, findSightingRows(page).first());
}

function showMap(page: Page): Promise<void> {
  return findControl(page, 'radio', 'Map').click();
}

async function filterBySecondOption(page: Page): Promise<void> {
  await pressButton(page, /^Filter/);
  await page
    .getByRole('radio', { name: /last on/ })
    .nth(1)
    .click();
}

const save = createPressStep('Save');
const exportCsv = createPressStep('Export CSV');
const locate = createPressStep('Use my location');
const confirmImport = createPressStep('Add 3 sightings');

export const SIGHTING_SCENES: Scenes = {
  'my-list': createListScene(SAMPLE_LIST),
  'my-list-empty': createListScene({}),
  'my-list-loading': createListScene({ storage: 'pending-read' }),
  'my-list-load-failed': createListScene({ sightings: '260', storage: 'read-failure' }),
  'my-list-reminder': createListScene({ ...SAMPLE_LIST, exported: 'never' }),
  'my-list-swiped': createListScene(SAMPLE_LIST, swipeFirstRow),
  'my-list-delete': createListScene(SAMPLE_LIST, swipeFirstRow, createPressStep('Delete')),
  'my-list-delete-failed': createListScene(
    { ...SAMPLE_LIST, storage: 'write-failure' },
    swipeFirstRow,
    createPressStep('Delete'),
    createPressStep('Delete sighting'),
  ),
  'my-list-filter': createListScene(SAMPLE_LIST, createPressStep(/^Filter/)),
  'my-list-filtered': createListScene(SAMPLE_LIST, filterBySecondOption),
  'my-list-saved': createEditorScene(SAMPLE_LIST, createFillStep({ Place: 'Hluhluwe' }), save),
  'my-list-exported': createListScene(SAMPLE_LIST, exportCsv, createRevealStep('List exported')),
  'my-list-export-failed': createListScene(
    { ...SAMPLE_LIST, send: 'unavailable' },
    exportCsv,
    createRevealStep(/^Couldn't open/),
  ),
  'my-list-export-question': createListScene({ ...SAMPLE_LIST, send: 'unknown' }, exportCsv),
  'my-list-map': createListScene(SAMPLE_LIST, showMap),
  'my-list-map-zoomed': createListScene({ sightings: '5000' }, showMap, page =>
    page.getByTestId('zoomable-content').dblclick({ position: { x: 20, y: 100 } }),
  ),
  'my-list-marker': createListScene(SAMPLE_LIST, showMap, createPressStep(/around De Hoop/)),
  editor: createListScene({}, createPressStep('Add sighting')),
  'editor-species-picker': createListScene(SAMPLE_LIST, createPressStep('Add sighting'), createPressStep(/^Species/)),
  'editor-edit': createListScene(SAMPLE_LIST, page => findSightingRows(page).first().click()),
  'editor-date': createEditorScene({}, createPressStep(/^Date/)),
  'editor-located': createEditorScene({ location: '-28.0219,32.2683' }, locate, createRevealStep(/^Accurate/)),
  'editor-location-denied': createEditorScene({ location: 'denied' }, locate, createRevealStep(/^Permission/)),
  'editor-location-unavailable': createEditorScene(
    { location: 'unavailable' },
    locate,
    createRevealStep('Location unavailable'),
  ),
  'editor-errors': createEditorScene({}, createFillStep({ Latitude: '100', Count: '0', Notes: 'In the shed' }), save),
  'editor-outside-region': createEditorScene({}, createFillStep({ Latitude: '33.9249', Longitude: '18.4241' }), save),
  'editor-save-failed': createEditorScene({ storage: 'write-failure' }, save),
  'editor-load-failed': createEditorScene({ ...SAMPLE_LIST, storage: 'read-failure' }),
  'editor-discard': createEditorScene({}, createFillStep({ Place: 'Hluhluwe' }), createPressStep('Back')),
  import: createListScene({}, createPressStep('Import')),
  'import-reading': {
    // The picker stays open for as long as a listener ignores it.
    prepare(page) {
      page.on('filechooser', () => {});
    },
    ...createListScene({}, createPressStep('Import'), createPressStep('Choose a file')),
  },
  'import-refused': createImportScene({}, 'Shopping list\nMilk\n'),
  'import-plan': createImportScene(SAMPLE_LIST, MIXED_CSV),
  'import-plan-rows': createImportScene(SAMPLE_LIST, MIXED_CSV, createScrollStep('Rows with errors')),
  'import-failed': createImportScene({ ...SAMPLE_LIST, storage: 'write-failure' }, MIXED_CSV, confirmImport),
  'import-done': createImportScene(SAMPLE_LIST, MIXED_CSV, confirmImport),
};
