import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ImportPlan } from '../../sightings/csv/planImport';
import { formatCount, formatNumber } from '../../sightings/formatCount';
import { DANGER_TONES, type Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const NEUTRAL_TONE: Tone = { foreground: 'textSecondary', background: 'surfaceMuted' };
const PRIMARY_TONE: Tone = { foreground: 'primary', background: 'primaryContainer' };
const MAX_IGNORED_HEADINGS_LENGTH = 200;

export function PlanSummary({ fileName, plan }: { fileName: string; plan: ImportPlan }): ReactElement {
  const { colors, isWide, isLargeText } = useTheme();
  const totals = [
    { count: plan.toAdd.length, label: 'to add', tone: PRIMARY_TONE },
    { count: plan.alreadyPresentCount, label: 'already there', tone: NEUTRAL_TONE },
    { count: plan.conflicts.length, label: 'in conflict', tone: DANGER_TONES.mildly_venomous },
    { count: plan.rowErrors.length, label: 'with errors', tone: DANGER_TONES.dangerous },
  ].map(total => ({ ...total, description: `${formatNumber(total.count)} ${total.label}` }));
  useAnnouncement(totals.map(({ description }) => description).join(', '));

  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="bodyStrong">{fileName}</AppText>
        <AppText variant="small" color="textSecondary">
          {plan.toAdd.length > 0
            ? 'Nothing is added until you confirm.'
            : 'There is nothing new to add from this file.'}
        </AppText>
      </View>
      <View style={styles.totals}>
        {totals.map(({ count, label, tone, description }) => {
          const { foreground, background } = count > 0 ? tone : NEUTRAL_TONE;
          return (
            <View
              key={label}
              accessible
              role="summary"
              aria-label={description}
              style={[
                styles.total,
                isWide && styles.quarterWidth,
                isLargeText && styles.fullWidth,
                { backgroundColor: colors[background] },
              ]}
            >
              <AppText variant="title" color={foreground}>
                {formatNumber(count)}
              </AppText>
              <AppText variant="small" color={foreground}>
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
      {plan.unlistedCount > 0 && (
        <Notice
          tone="info"
          message={`${formatCount(plan.unlistedCount, 'sighting')} of a species that isn't in this guide will be marked “(unlisted)”.`}
        />
      )}
      {plan.ignoredHeadings.length > 0 && (
        <Notice
          tone="info"
          message={`Columns that won't be imported: ${truncate(plan.ignoredHeadings.join(', '), { length: MAX_IGNORED_HEADINGS_LENGTH })}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  total: { flexGrow: 1, flexBasis: '40%', padding: SPACING.md, borderRadius: RADIUS.medium },
  quarterWidth: { flexBasis: '20%' },
  fullWidth: {
    flexBasis: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
