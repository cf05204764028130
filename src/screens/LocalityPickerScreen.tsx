import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { useGuide } from '../components/GuideProvider';
import { MapMarker } from '../components/MapMarker';
import { Notice } from '../components/Notice';
import { RegionMap } from '../components/RegionMap';
import { Screen } from '../components/Screen';
import { ScreenFooter } from '../components/ScreenFooter';
import { Section } from '../components/Section';
import { StackHeader } from '../components/StackHeader';
import { useBottomPadding } from '../components/useBottomPadding';
import type { StackScreenProps } from '../navigation/routes';
import type { Locality } from '../species/choices';
import { createPointLocality } from '../species/locality';
import { unprojectFromMap } from '../species/mapProjection';
import type { Area, Position } from '../species/schema';
import { useAppDispatch } from '../store/hooks';
import { setLocality } from '../store/identifySlice';
import { setNearbyLocality } from '../store/locationSlice';
import { MAP_COLORS } from '../theme/colors';
import { CONTENT_COLUMN, SPACING } from '../theme/metrics';

const AREA_SECTIONS: { kind: Area['kind']; title: string }[] = [
  { kind: 'province', title: 'South African province' },
  { kind: 'country', title: 'Country' },
];

export function LocalityPickerScreen({ navigation, route }: StackScreenProps<'LocalityPicker'>): ReactElement {
  const dispatch = useAppDispatch();
  const { geography } = useGuide().catalog;
  const bottomPadding = useBottomPadding();
  const [mapSize, setMapSize] = useState({ width: 1, height: 1 });
  const [tappedPosition, setTappedPosition] = useState<Position | null>(null);
  const tappedLocality = tappedPosition && createPointLocality(geography, tappedPosition, 'map');

  function selectLocality(locality: Locality): void {
    dispatch(route.params.purpose === 'identify' ? setLocality(locality) : setNearbyLocality(locality));
    navigation.goBack();
  }

  function handleMapTap({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    setTappedPosition(unprojectFromMap({ x: locationX / mapSize.width, y: locationY / mapSize.height }));
  }

  return (
    <Screen>
      <StackHeader title="Choose a place" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
        <Section title="Tap the map" hint="A point gives the shortest list.">
          <View
            testID="locality-map"
            onLayout={({ nativeEvent }) => setMapSize(nativeEvent.layout)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={handleMapTap}
            style={styles.map}
          >
            <RegionMap>{tappedPosition && <MapMarker position={tappedPosition} color={MAP_COLORS.marker} />}</RegionMap>
          </View>
          {tappedPosition && !tappedLocality && (
            <Notice
              tone="warning"
              isAlert
              title="That point is outside the area this guide covers"
              message="It covers the land south of the Kunene, Okavango and Zambezi rivers."
            />
          )}
        </Section>
        {AREA_SECTIONS.map(({ kind, title }) => (
          <Section key={kind} title={title}>
            <ChipRow>
              {geography.areas
                .filter(area => area.kind === kind)
                .map(area => (
                  <Chip
                    key={area.id}
                    role="button"
                    label={area.name}
                    onPress={() => selectLocality({ source: 'area', areaId: area.id, areaName: area.name })}
                  />
                ))}
            </ChipRow>
          </Section>
        ))}
      </ScrollView>
      {tappedLocality && (
        <ScreenFooter>
          <Button
            label={`Use this point in ${tappedLocality.areaName}`}
            onPress={() => selectLocality(tappedLocality)}
            style={styles.confirm}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.xl },
  // `box-only` makes the tap's location relative to the map, not to the marker under the finger.
  map: { pointerEvents: 'box-only' },
  confirm: { flex: 1 },
});
