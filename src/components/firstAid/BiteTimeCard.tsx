import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatElapsedTime } from '../../firstAid/formatters';
import { createDeviceTimestamp, getWallClockTime, MINUTE_MS } from '../../sightings/timestamps';
import { saveBiteTime, selectBite } from '../../store/biteSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { FONTS } from '../../theme/typography';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChipRow } from '../ChipRow';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';
import { useCurrentTimeMs } from './useCurrentTimeMs';

const ADJUSTMENT_MS = 5 * MINUTE_MS;

const STORAGE_ERROR_MESSAGES = {
  read: "Couldn't check for an earlier bite time on this phone.",
  write: "Couldn't save this on the phone. Write the time down.",
};

export function BiteTimeCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { biteTimeMs, storageError } = useAppSelector(selectBite);
  const currentTimeMs = useCurrentTimeMs();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearBiteTime(): void {
    setIsConfirmingClear(false);
    dispatch(saveBiteTime(null));
  }

  return (
    <Card>
      <AppText role="heading" variant="overline" color="textSecondary">
        Time of the bite
      </AppText>
      {biteTimeMs === null ? (
        <Button
          variant="tonal"
          icon="clock"
          label="Record the time now"
          onPress={() => dispatch(saveBiteTime(Date.now()))}
        />
      ) : (
        <>
          <View accessible>
            <AppText variant="title" style={styles.time}>
              Bitten at {getWallClockTime(createDeviceTimestamp(biteTimeMs))}
            </AppText>
            <AppText color="textSecondary">{formatElapsedTime(currentTimeMs - biteTimeMs)}</AppText>
          </View>
          <ChipRow>
            <Button
              variant="tonal"
              size="small"
              label="5 min earlier"
              onPress={() => dispatch(saveBiteTime(biteTimeMs - ADJUSTMENT_MS))}
            />
            <Button
              variant="tonal"
              size="small"
              label="5 min later"
              onPress={() => dispatch(saveBiteTime(Math.min(Date.now(), biteTimeMs + ADJUSTMENT_MS)))}
            />
            <Button
              variant="text"
              size="small"
              label="Clear"
              accessibilityLabel="Clear the time of the bite"
              onPress={() => setIsConfirmingClear(true)}
            />
          </ChipRow>
        </>
      )}
      {storageError && <Notice tone="warning" isAlert message={STORAGE_ERROR_MESSAGES[storageError]} />}
      {isConfirmingClear && (
        <ConfirmSheet
          title="Clear the time of the bite?"
          message="The doctor will ask for it."
          confirmLabel="Clear the time"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={clearBiteTime}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { fontFamily: FONTS.semiBold },
});
