import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatElapsedTime, formatSpokenCoordinates } from '../../firstAid/formatters';
import type { FixResult } from '../../services/services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { locateDevice, selectLastFix } from '../../store/locationSlice';
import { FONTS } from '../../theme/typography';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { useCurrentTimeMs } from './useCurrentTimeMs';

const MAX_CURRENT_FIX_AGE_MS = 5 * 60_000;
const FAILURE_TITLES = { denied: 'Location is off or not allowed', unavailable: 'Location unavailable' };

export function CoordinatesCard(): ReactElement {
  const dispatch = useAppDispatch();
  const fix = useAppSelector(selectLastFix);
  const currentTimeMs = useCurrentTimeMs();
  const [status, setStatus] = useState<FixResult['status'] | 'idle' | 'pending'>('idle');
  const [hadFixOnOpen] = useState(fix !== null);

  const updateFix = useCallback(async () => {
    setStatus('pending');
    setStatus((await dispatch(locateDevice())).status);
  }, [dispatch]);

  // An earlier fix may be from somewhere else. It also shows that permission was given, so no prompt will appear.
  useEffect(() => {
    if (hadFixOnOpen) {
      updateFix();
    }
  }, [hadFixOnOpen, updateFix]);

  return (
    <Card>
      <AppText role="heading" variant="overline" color="textSecondary">
        Your position, to read out
      </AppText>
      {fix && currentTimeMs - fix.receivedAtMs > MAX_CURRENT_FIX_AGE_MS && (
        <Notice tone="warning" title="This is your last known position" message="Update it if you have moved." />
      )}
      {fix && (
        <View accessible>
          {formatSpokenCoordinates(fix.latitude, fix.longitude).map(line => (
            <AppText key={line} selectable variant="title" style={styles.coordinate}>
              {line}
            </AppText>
          ))}
          <AppText color="textSecondary">
            Within {Math.ceil(fix.accuracyMeters)} m, found {formatElapsedTime(currentTimeMs - fix.receivedAtMs)}
          </AppText>
        </View>
      )}
      {(status === 'denied' || status === 'unavailable') && (
        <Notice
          tone="warning"
          isAlert
          title={FAILURE_TITLES[status]}
          message="Tell the operator the nearest road, farm or landmark."
        />
      )}
      <Button
        variant="tonal"
        icon="locate-fixed"
        label={fix ? 'Update my position' : 'Show my coordinates'}
        isBusy={status === 'pending'}
        onPress={updateFix}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  coordinate: { fontFamily: FONTS.semiBold },
});
