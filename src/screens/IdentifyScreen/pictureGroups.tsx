import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useGuide } from '../../components/GuideProvider';
import { Section } from '../../components/Section';
import type { TraitChoice } from '../../species/choices';
import { GROUP_LABELS } from '../../species/labels';
import { HABITATS, HEAD_SHAPES, PATTERNS, SCALE_TYPES } from '../../species/schema';
import { HabitatPicture } from './HabitatPicture';
import { TraitTile, TraitTileGrid } from './TraitTile';

interface IllustratedGroupProps {
  choices: TraitChoice[];
  /** The start of the pictures' file names in assets/content/traits/. */
  assetPrefix: string;
  hint?: string;
}

function IllustratedGroup({ choices, assetPrefix, hint }: IllustratedGroupProps): ReactElement {
  const { getImageSource } = useGuide();
  return (
    <Section title={GROUP_LABELS[choices[0].group]} hint={hint}>
      <TraitTileGrid>
        {choices.map(choice => (
          <TraitTile key={choice.value} choice={choice}>
            <Image
              accessibilityIgnoresInvertColors
              source={getImageSource(`traits/${assetPrefix}_${choice.value}.webp`)}
              style={styles.picture}
            />
          </TraitTile>
        ))}
      </TraitTileGrid>
    </Section>
  );
}

export function PatternGroup(): ReactElement {
  return <IllustratedGroup assetPrefix="pattern" choices={PATTERNS.map(value => ({ group: 'patterns', value }))} />;
}

export function HeadShapeGroup(): ReactElement {
  return (
    <IllustratedGroup
      assetPrefix="head_shape"
      choices={HEAD_SHAPES.map(value => ({ group: 'headShapes', value }))}
      hint="Shape is no guide to venom."
    />
  );
}

export function ScaleTypeGroup(): ReactElement {
  return (
    <IllustratedGroup
      assetPrefix="scale_type"
      choices={SCALE_TYPES.map(value => ({ group: 'scaleTypes', value }))}
      hint="Use a zoomed photo or a shed skin. Never go closer to look."
    />
  );
}

export function HabitatGroup(): ReactElement {
  return (
    <Section title={GROUP_LABELS.habitats}>
      <TraitTileGrid>
        {HABITATS.map(value => (
          <TraitTile key={value} choice={{ group: 'habitats', value }}>
            <HabitatPicture habitat={value} />
          </TraitTile>
        ))}
      </TraitTileGrid>
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', height: '100%' },
});
