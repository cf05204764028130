import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, setExportReminder } from '../../store/settingsSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

export function ReminderSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { exportReminder } = useAppSelector(selectSettings);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveSetting(isEnabled: boolean): Promise<void> {
    setHasSaveFailed(!(await dispatch(setExportReminder(isEnabled))));
  }

  return (
    <Card>
      <Touchable
        role="switch"
        aria-label="Export reminder"
        aria-checked={exportReminder}
        onPress={() => saveSetting(!exportReminder)}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText variant="bodyStrong">Export reminder</AppText>
          <AppText variant="small" color="textSecondary">
            Remind me in My List when sightings have gone 30 days without an export.
          </AppText>
        </View>
        <View style={[styles.track, exportReminder && styles.enabledTrack]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
      {hasSaveFailed && <Notice tone="danger" isAlert title="Couldn't save – try again" />}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  enabledTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.full, backgroundColor: colors.onPrimary },
}));
