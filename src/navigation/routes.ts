import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CompareSlot } from '../store/compareSlice';

export type TabParamList = {
  Species: undefined;
  Identify: undefined;
  Compare: undefined;
  MyList: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SpeciesDetail: { speciesId: string };
  LockedSpecies: { speciesId: string };
  ImageViewer: { speciesId: string; initialIndex: number };
  MapViewer: { speciesId: string };
  IdentifyResults: undefined;
  LocalityPicker: { purpose: 'identify' | 'nearby' };
  ComparePicker: { slot: CompareSlot };
  /** `sightingId` edits a sighting. Otherwise the sighting is new. `speciesId` is the species that was chosen for it. */
  SightingEditor: { sightingId?: string; speciesId?: string };
  SightingSpeciesPicker: undefined;
  SightingFilter: undefined;
  MarkerSightings: { sightingIds: string[] };
  Import: undefined;
  FirstAid: undefined;
  About: undefined;
  PhotographCredits: undefined;
};

export type StackScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Route>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
