import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, setExportReminder } from '../../store/settingsSlice';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export function ReminderSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { exportReminder } = useAppSelector(selectSettings);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveSetting(isEnabled: boolean): Promise<void> {
    setHasSaveFailed(!(await dispatch(setExportReminder(isEnabled))));
  }

  return (
    <Card>
      {/* The whole row is the touch target. A screen reader reaches the switch itself. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => saveSetting(!exportReminder)} style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">Export reminder</AppText>
          <AppText variant="small" color="textSecondary">
            Remind me in My List when sightings have gone 30 days without an export.
          </AppText>
        </View>
        <Switch
          aria-label="Export reminder"
          value={exportReminder}
          onValueChange={saveSetting}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.surface}
          ios_backgroundColor={colors.outline}
        />
      </Pressable>
      {hasSaveFailed && <Notice tone="danger" isAlert title="Couldn't save – try again" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
