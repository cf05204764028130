import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BulletList } from '../../components/BulletList';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { MarkdownText } from '../../components/MarkdownText';
import { Notice } from '../../components/Notice';
import { RangeMap } from '../../components/RangeMap';
import { useOpenSpecies } from '../../components/useOpenSpecies';
import { compareSpecies, type ComparisonRow, type SpeciesPair } from '../../species/compareSpecies';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AttributeRow } from './AttributeRow';

function TraitRow({ row, pair }: { row: ComparisonRow; pair: SpeciesPair }): ReactElement {
  const styles = useStyles();
  return (
    <AttributeRow
      label={row.label}
      pair={pair}
      isDifferent={row.isDifferent}
      renderValue={(species, index) => (
        <>
          <AppText
            variant={row.isDifferent ? 'smallStrong' : 'small'}
            accessibilityLabel={`${species.commonName}: ${row.values[index]}`}
          >
            {row.values[index]}
          </AppText>
          {row.barFractions && <View style={[styles.bar, { width: `${row.barFractions[index] * 100}%` }]} />}
        </>
      )}
    />
  );
}

export function Comparison({ pair }: { pair: SpeciesPair }): ReactElement {
  const styles = useStyles();
  const openSpecies = useOpenSpecies();
  const tellApartNote: string | undefined = pair[0].tellApartNotes[pair[1].id];
  return (
    <View>
      {tellApartNote !== undefined && (
        <Notice tone="info" icon="eye" title="How to tell them apart" message={tellApartNote} style={styles.note} />
      )}
      <AttributeRow
        label="Key features"
        pair={pair}
        renderValue={species => <BulletList items={species.keyFeatures} icon="dot" variant="small" />}
      />
      <Deferred>
        <AttributeRow
          label="A bite"
          pair={pair}
          isDifferent={pair[0].dangerLevel !== pair[1].dangerLevel}
          renderValue={species => <AppText variant="small">{species.dangerSummary}</AppText>}
        />
        {compareSpecies(pair).map(row => (
          <TraitRow key={row.label} row={row} pair={pair} />
        ))}
        <AttributeRow label="Approximate range" pair={pair} renderValue={species => <RangeMap species={species} />} />
        <AttributeRow
          label="Identification"
          pair={pair}
          isLongText
          renderValue={species => (
            <>
              <MarkdownText markdown={species.sections.identification} />
              <Button
                variant="tonal"
                size="small"
                label="Read the full account"
                accessibilityLabel={`Read the full account of the ${species.commonName}`}
                onPress={() => openSpecies(species)}
                style={styles.link}
              />
            </>
          )}
        />
      </Deferred>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  note: { marginBottom: SPACING.lg },
  bar: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.primary },
  link: { alignSelf: 'flex-start', marginVertical: SPACING.xs },
}));
