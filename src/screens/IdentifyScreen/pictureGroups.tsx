import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import type { TraitChoice } from '../../species/choices';
import { GROUP_LABELS } from '../../species/labels';
import { HABITATS, HEAD_SHAPES, PATTERNS, SCALE_TYPES } from '../../species/schema';
import { TILE_MARGIN, TraitTile } from './TraitTile';

interface PictureGroupProps {
  choices: TraitChoice[];
  /** The start of the pictures' paths in assets/content/. */
  assetPrefix: string;
  hint?: string;
}

function PictureGroup({ choices, assetPrefix, hint }: PictureGroupProps): ReactElement {
  return (
    <Section title={GROUP_LABELS[choices[0].group]} hint={hint}>
      <View style={styles.grid}>
        {choices.map(choice => (
          <TraitTile key={choice.value} choice={choice} asset={`${assetPrefix}${choice.value}.webp`} />
        ))}
      </View>
    </Section>
  );
}

export function PatternGroup(): ReactElement {
  return <PictureGroup assetPrefix="traits/pattern_" choices={PATTERNS.map(value => ({ group: 'patterns', value }))} />;
}

export function HeadShapeGroup(): ReactElement {
  return (
    <PictureGroup
      assetPrefix="traits/head_shape_"
      choices={HEAD_SHAPES.map(value => ({ group: 'headShapes', value }))}
      hint="Shape is no guide to venom."
    />
  );
}

export function ScaleTypeGroup(): ReactElement {
  return (
    <PictureGroup
      assetPrefix="traits/scale_type_"
      choices={SCALE_TYPES.map(value => ({ group: 'scaleTypes', value }))}
      hint="Use a zoomed photo or a shed skin. Never go closer to look."
    />
  );
}

export function HabitatGroup(): ReactElement {
  return <PictureGroup assetPrefix="habitats/" choices={HABITATS.map(value => ({ group: 'habitats', value }))} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
});
