import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import { Provider as StoreProvider } from 'react-redux';
import { catalog } from '../../assets/content/catalog';
import { GuideProvider } from '../../src/components/GuideProvider';
import type { Edition } from '../../src/edition';
import { IdentifyResultsScreen } from '../../src/screens/IdentifyResultsScreen/IdentifyResultsScreen';
import type { StackParamList } from '../../src/navigation/routes';
import { LENGTH_CLASSES, type Choice } from '../../src/species/choices';
import { identifySpecies } from '../../src/species/identifySpecies';
import {
  BEHAVIORS,
  COLORS,
  HABITATS,
  HEAD_SHAPES,
  PATTERNS,
  SCALE_TYPES,
  type Species,
} from '../../src/species/schema';
import { createStore } from '../../src/store/createStore';
import { setLocality, toggleTrait } from '../../src/store/identifySlice';
import { buildChoices } from '../builders/buildChoices';
import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTime, FULL_EDITION, REDUCED_EDITION } from '../renderApp';

const Stack = createNativeStackNavigator<StackParamList>();

const DANGEROUS_SPECIES = catalog.species.filter(species => species.dangerLevel === 'dangerous');

const ALL_CHOICES: Choice[] = [
  ...buildChoices({
    colors: [...COLORS],
    patterns: [...PATTERNS],
    lengths: LENGTH_CLASSES,
    headShapes: [...HEAD_SHAPES],
    scaleTypes: [...SCALE_TYPES],
    habitats: [...HABITATS],
    behaviors: [...BEHAVIORS],
  }),
  ...catalog.geography.areas.map((area): Choice => ({
    group: 'locality',
    value: { source: 'area', areaId: area.id, areaName: area.name },
  })),
];

/** Every set of answers that is right in all groups but one, for every wrong value of that group. */
function listAnswersWithOneError(species: Species) {
  const isCorrect = (choice: Choice) => identifySpecies([species], [choice], 'full').matches.length > 0;
  const correctAnswers = [...new Map(ALL_CHOICES.filter(isCorrect).map(choice => [choice.group, choice])).values()];
  return ALL_CHOICES.filter(choice => !isCorrect(choice)).map(wrongAnswer => [
    ...correctAnswers.filter(answer => answer.group !== wrongAnswer.group),
    wrongAnswer,
  ]);
}

async function renderResults(edition: Edition, choices: Choice[]) {
  jest.useFakeTimers();
  const store = createStore({ services: createFakeServices(), catalog, editionName: edition.name });
  choices.forEach(choice =>
    store.dispatch(choice.group === 'locality' ? setLocality(choice.value) : toggleTrait(choice)),
  );
  render(
    <StoreProvider store={store}>
      <GuideProvider edition={edition}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="IdentifyResults" component={IdentifyResultsScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </GuideProvider>
    </StoreProvider>,
  );
  await advanceTime();
}

describe.each([FULL_EDITION, REDUCED_EDITION])('in the $name edition', edition => {
  test.each(DANGEROUS_SPECIES)('the $commonName is reported for every single wrong answer', species => {
    const answersOmittingSpecies = listAnswersWithOneError(species).filter(answers => {
      const { dangerousNearMisses, lockedDangerous } = identifySpecies(catalog.species, answers, edition.name);
      return ![...dangerousNearMisses, ...lockedDangerous].some(candidate => candidate.species === species);
    });

    expect(answersOmittingSpecies).toEqual([]);
  });

  test.each(DANGEROUS_SPECIES)(
    'the $commonName is named on the results screen whichever group is wrong',
    async species => {
      const answersByWrongGroup = new Map(
        listAnswersWithOneError(species).map(answers => [answers.at(-1)!.group, answers]),
      );

      for (const answers of answersByWrongGroup.values()) {
        await renderResults(edition, answers);

        expect(screen.getAllByText(new RegExp(`(^|[:,] )${escapeRegExp(species.commonName)}($| \\()`))).toHaveLength(1);
      }
    },
  );
});
