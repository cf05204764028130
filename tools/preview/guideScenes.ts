import type { Page } from 'playwright-core';
import { chooseTraits, openTab, pressButton, enterSearchQuery, selectSpecies } from './pageActions';
import { chainSteps, createPressStep, createScrollStep, createTabStep, type Scene, type Scenes } from './scene';

const CAPE_TOWN = { location: '-33.92,18.42' };
const REDUCED = { edition: 'reduced' };

function createDetailScene(commonName: string, show?: (page: Page) => Promise<void>): Scene {
  return {
    query: CAPE_TOWN,
    async show(page) {
      await chooseTraits(page, 'Near me');
      await selectSpecies(page, commonName);
      await show?.(page);
    },
  };
}

async function describeCobra(page: Page): Promise<void> {
  await openTab(page, 'Identify');
  await pressButton(page, 'Use my location');
  await chooseTraits(page, 'Yellow', 'Speckled', /broom/);
}

async function describeNoSnake(page: Page): Promise<void> {
  await openTab(page, 'Identify');
  await chooseTraits(page, 'Green', 'Spits');
}

async function compareLookAlikes(page: Page): Promise<void> {
  await openTab(page, 'Compare');
  await pressButton(page, /^Species A/);
  await selectSpecies(page, 'Rhombic Night Adder');
  await pressButton(page, /^Rhombic Egg-eater,/);
}

export const GUIDE_SCENES: Scenes = {
  species: {},
  'species-search': { show: page => enterSearchQuery(page, 'spoegkobra') },
  'species-only-harmless': { show: page => enterSearchQuery(page, 'green snake') },
  'species-long-name': { show: page => enterSearchQuery(page, 'mozambique spitting') },
  'species-near-spelling': { show: page => enterSearchQuery(page, 'boomslnag') },
  'species-no-results': { show: page => enterSearchQuery(page, 'xqzwv') },
  'species-family-sheet': { show: createPressStep(/^Family/) },
  'species-near-me': { query: CAPE_TOWN, show: page => chooseTraits(page, 'Near me') },
  'species-location-denied': { query: { location: 'denied' }, show: page => chooseTraits(page, 'Near me') },
  'species-reduced': { query: REDUCED },
  'species-locked': { query: REDUCED, show: page => selectSpecies(page, 'Gaboon Adder') },
  detail: createDetailScene('Cape Cobra'),
  'detail-harmless': createDetailScene('Mole Snake'),
  'detail-size': createDetailScene('Cape Cobra', createScrollStep('Size and habits')),
  'detail-text': createDetailScene('Cape Cobra', createScrollStep('Identification')),
  'detail-similar': createDetailScene('Cape Cobra', createScrollStep('Similar species')),
  'image-viewer': createDetailScene('Puff Adder', createPressStep(/^Image 1 of/)),
  'map-viewer': createDetailScene('Rinkhals', createPressStep(/^Map of the approximate range/)),
  identify: { show: createTabStep('Identify') },
  'identify-chosen': { query: CAPE_TOWN, show: chainSteps(describeCobra, createScrollStep('Where')) },
  'identify-length': { query: CAPE_TOWN, show: chainSteps(describeCobra, createScrollStep('Length')) },
  'identify-head': { show: chainSteps(createTabStep('Identify'), createScrollStep('Head shape')) },
  'identify-habitat': { show: chainSteps(createTabStep('Identify'), createScrollStep('Habitat')) },
  'identify-no-match': { show: describeNoSnake },
  'identify-outside-region': {
    query: { location: '51.5,-0.1' },
    show: chainSteps(createTabStep('Identify'), createPressStep('Use my location')),
  },
  'locality-picker': {
    show: chainSteps(createTabStep('Identify'), createPressStep('Map or region'), page =>
      page.getByTestId('locality-map').click(),
    ),
  },
  results: { query: CAPE_TOWN, show: chainSteps(describeCobra, createPressStep('Show results')) },
  'results-near-misses': {
    query: CAPE_TOWN,
    show: chainSteps(describeCobra, createPressStep('Show results'), createScrollStep('Dangerous near matches')),
  },
  'results-no-match': { show: chainSteps(describeNoSnake, createPressStep('Near matches')) },
  'results-reduced': {
    query: { ...CAPE_TOWN, ...REDUCED },
    show: chainSteps(describeCobra, createPressStep('Show results')),
  },
  'compare-empty': { show: createTabStep('Compare') },
  'compare-one-slot': {
    show: chainSteps(page => selectSpecies(page, 'Mozambique Spitting Cobra'), createPressStep('Compare with…')),
  },
  compare: { show: compareLookAlikes },
  'compare-rows': { show: chainSteps(compareLookAlikes, createScrollStep('Average length')) },
  'compare-maps': { show: chainSteps(compareLookAlikes, createScrollStep('Approximate range')) },
  'compare-refused': {
    show: chainSteps(compareLookAlikes, createPressStep(/^Species B/), page =>
      selectSpecies(page, 'Rhombic Night Adder'),
    ),
  },
  'first-aid': { show: createPressStep('Bitten?') },
  'first-aid-recorded': {
    query: CAPE_TOWN,
    show: chainSteps(
      createPressStep('Bitten?'),
      createPressStep(/^Call 112/),
      createPressStep('Show my coordinates'),
      createPressStep('Record the time now'),
      createScrollStep('Your position, to read out'),
    ),
  },
  'first-aid-steps': { show: chainSteps(createPressStep('Bitten?'), createScrollStep('What not to do')) },
  'first-aid-country': { show: chainSteps(createPressStep('Bitten?'), createPressStep(/^Country/)) },
  about: { show: createPressStep('About and settings') },
  'about-credits': { show: chainSteps(createPressStep('About and settings'), createScrollStep('Image credits')) },
  'photograph-credits': {
    query: { photographs: 'sample' },
    show: chainSteps(createPressStep('About and settings'), createPressStep(/^Photograph credits/)),
  },
};
