import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '../screens/AboutScreen/AboutScreen';
import { ComparePickerScreen } from '../screens/ComparePickerScreen';
import { FirstAidScreen } from '../screens/FirstAidScreen';
import { IdentifyResultsScreen } from '../screens/IdentifyResultsScreen/IdentifyResultsScreen';
import { ImageViewerScreen } from '../screens/ImageViewerScreen';
import { ImportScreen } from '../screens/ImportScreen/ImportScreen';
import { LocalityPickerScreen } from '../screens/LocalityPickerScreen';
import { LockedSpeciesScreen } from '../screens/LockedSpeciesScreen';
import { MapViewerScreen } from '../screens/MapViewerScreen';
import { MarkerSightingsScreen } from '../screens/MarkerSightingsScreen';
import { PhotographCreditsScreen } from '../screens/PhotographCreditsScreen';
import { SightingEditorScreen } from '../screens/SightingEditorScreen/SightingEditorScreen';
import { SightingFilterScreen } from '../screens/SightingFilterScreen';
import { SightingSpeciesPickerScreen } from '../screens/SightingSpeciesPickerScreen';
import { SpeciesDetailScreen } from '../screens/SpeciesDetailScreen/SpeciesDetailScreen';
import { useTheme } from '../theme/ThemeProvider';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
        <Stack.Screen
          name="LockedSpecies"
          component={LockedSpeciesScreen}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
        <Stack.Screen name="ImageViewer" component={ImageViewerScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="MapViewer" component={MapViewerScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="IdentifyResults" component={IdentifyResultsScreen} />
        <Stack.Screen name="LocalityPicker" component={LocalityPickerScreen} />
        <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
        <Stack.Screen name="SightingEditor" component={SightingEditorScreen} />
        <Stack.Screen name="SightingSpeciesPicker" component={SightingSpeciesPickerScreen} />
        <Stack.Screen name="SightingFilter" component={SightingFilterScreen} />
        <Stack.Screen name="MarkerSightings" component={MarkerSightingsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="FirstAid" component={FirstAidScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="PhotographCredits" component={PhotographCreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
