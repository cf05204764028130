import type { ReactElement } from 'react';
import { useGuide } from '../components/GuideProvider';
import { RangeMap } from '../components/RangeMap';
import { RangeNote } from '../components/RangeNote';
import { Screen } from '../components/Screen';
import { ScreenFooter } from '../components/ScreenFooter';
import { StackHeader } from '../components/StackHeader';
import { ZoomableView } from '../components/ZoomableView';
import type { StackScreenProps } from '../navigation/routes';
import { MAP_ASPECT_RATIO } from '../species/mapProjection';

export function MapViewerScreen({ navigation, route }: StackScreenProps<'MapViewer'>): ReactElement {
  const species = useGuide().getSpecies(route.params.speciesId);
  return (
    <Screen>
      <StackHeader title={species.commonName} onBack={navigation.goBack} />
      <ZoomableView aspectRatio={MAP_ASPECT_RATIO}>
        <RangeMap species={species} />
      </ZoomableView>
      <ScreenFooter>
        <RangeNote />
      </ScreenFooter>
    </Screen>
  );
}
