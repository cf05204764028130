import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RecyclingList } from '../../components/RecyclingList';
import { Section } from '../../components/Section';
import { SightingSummary } from '../../components/sightings/SightingSummary';
import { useColumnMargin } from '../../components/useColumnMargin';
import { describeConflict } from '../../sightings/csv/describeConflict';
import type { RowError } from '../../sightings/csv/parseRow';
import type { ImportConflict, ImportPlan } from '../../sightings/csv/planImport';
import type { Sighting } from '../../sightings/schema';
import { SPACING } from '../../theme/metrics';
import { PlanSummary } from './PlanSummary';

type PlanItem =
  | { type: 'heading'; title: string; hint?: string }
  | { type: 'error'; error: RowError }
  | { type: 'conflict'; conflict: ImportConflict }
  | { type: 'sighting'; sighting: Sighting };

function createSection(title: string, hint: string | undefined, items: PlanItem[]): PlanItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', title, hint }, ...items];
}

/** What will be left out comes first, since it is what the user must check. */
function createPlanItems({ rowErrors, conflicts, toAdd }: ImportPlan): PlanItem[] {
  return [
    ...createSection(
      'Rows with errors',
      'These are left out. Fix them in the file and import it again.',
      rowErrors.map(error => ({ type: 'error', error })),
    ),
    ...createSection(
      'Conflicts',
      'Your list has another version of these sightings, and keeps it.',
      conflicts.map(conflict => ({ type: 'conflict', conflict })),
    ),
    ...createSection(
      'To add',
      undefined,
      toAdd.map(sighting => ({ type: 'sighting', sighting })),
    ),
  ];
}

function renderPlanItem({ item }: { item: PlanItem }): ReactElement {
  switch (item.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <Section title={item.title} hint={item.hint} />
        </View>
      );
    case 'error':
      return (
        <Card style={styles.card}>
          <AppText variant="smallStrong" color="dangerous">
            Row {item.error.rowNumber}
          </AppText>
          <AppText variant="small">{item.error.message}</AppText>
        </Card>
      );
    case 'conflict':
      return (
        <Card style={styles.card}>
          <AppText variant="smallStrong" color="mildlyVenomous">
            Row {item.conflict.rowNumber} · {describeConflict(item.conflict)}
          </AppText>
          <SightingSummary sighting={item.conflict.storedSighting} />
        </Card>
      );
    case 'sighting':
      return <SightingSummary sighting={item.sighting} />;
  }
}

export function PlanList({ fileName, plan }: { fileName: string; plan: ImportPlan }): ReactElement {
  const items = createPlanItems(plan);
  const paddingHorizontal = useColumnMargin() + SPACING.lg;
  return (
    <RecyclingList
      tabIndex={0}
      data={items}
      renderItem={renderPlanItem}
      getItemType={item => item.type}
      ListHeaderComponent={<PlanSummary fileName={fileName} plan={plan} />}
      contentContainerStyle={{ paddingHorizontal, paddingBottom: SPACING.xl }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  card: { gap: SPACING.xs, marginBottom: SPACING.sm, padding: SPACING.md },
});
