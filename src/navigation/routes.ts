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
  /** `sightingId` edits a sighting. Otherwise the sighting is new, and `speciesId` prefills it. */
  SightingEditor: { sightingId?: string; speciesId?: string };
  FirstAid: undefined;
  About: undefined;
  PhotographCredits: undefined;
};

export type StackScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Route>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
