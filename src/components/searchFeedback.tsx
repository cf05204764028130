import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { NameMatch } from '../species/searchSpecies';
import { SPACING } from '../theme/metrics';
import { Notice } from './Notice';

/** Explains a match on a name that the row does not show. */
export function getSearchNote({ species, matchedName }: NameMatch): string | undefined {
  const isShown = matchedName === species.commonName || matchedName === species.scientificName;
  return isShown ? undefined : `Also known as ${matchedName}`;
}

export function NearSpellingNotice({ matches }: { matches: NameMatch[] }): ReactElement | null {
  if (!matches[0]?.isNearSpelling) {
    return null;
  }
  return <Notice tone="info" isAlert message="No exact match. These names are spelt alike." style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm },
});
