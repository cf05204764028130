import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { describeDanger, describeMatchCount, listCandidateNames } from '../../species/describeIdentification';
import type { Candidate, Identification } from '../../species/identifySpecies';
import { getChoiceLabel } from '../../species/labels';
import { useAppSelector } from '../../store/hooks';
import { selectChoices } from '../../store/identifySlice';
import { SPACING } from '../../theme/metrics';

function LockedDangerNotice({ candidates }: { candidates: Candidate[] }): ReactElement {
  const matches = candidates.filter(candidate => candidate.failedGroup === null);
  const nearMisses = candidates.filter(candidate => candidate.failedGroup !== null);
  const sentences = [
    matches.length > 0 && `Fits all your choices: ${listCandidateNames(matches)}.`,
    nearMisses.length > 0 && `Fits all but one: ${listCandidateNames(nearMisses)}.`,
  ];
  return (
    <Notice
      tone="danger"
      icon="lock"
      title="It could be a dangerous species from the full edition"
      message={sentences.filter(Boolean).join('\n')}
    />
  );
}

export function ResultsSummary({ identification }: { identification: Identification }): ReactElement {
  const choices = useAppSelector(selectChoices);
  const { matches, dangerousNearMisses, lockedDangerous } = identification;
  const nearMissSentence = dangerousNearMisses.length > 0 ? ' Check the dangerous near matches below too.' : '';
  return (
    <View style={styles.summary}>
      <View accessible>
        {matches.length > 0 && (
          <AppText variant="bodyStrong">
            {describeMatchCount(identification)}
            <AppText variant="bodyStrong" color="dangerous">
              {` · ${describeDanger(identification)}`}
            </AppText>
          </AppText>
        )}
        <AppText variant="small" color="textSecondary">
          {choices.map(getChoiceLabel).join(' · ')}
        </AppText>
      </View>
      <Notice
        tone="warning"
        message={`Stay five metres away, whatever this list says: a match is only a possibility.${nearMissSentence}`}
      />
      {lockedDangerous.length > 0 && <LockedDangerNotice candidates={lockedDangerous} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
