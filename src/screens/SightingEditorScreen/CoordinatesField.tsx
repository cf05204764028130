import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { useServices } from '../../components/ServicesContext';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { FixResult } from '../../services/services';
import { formatNumber } from '../../sightings/formatCount';
import {
  applyFix,
  getHemisphere,
  setCoordinateText,
  setHemisphere,
  splitTypedPair,
  type Hemisphere,
} from '../../sightings/formValues';
import { useAppDispatch } from '../../store/hooks';
import { locateDevice } from '../../store/locationSlice';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Field } from './Field';
import { FormInput } from './FormInput';
import type { SightingForm } from './useSightingForm';

const HEMISPHERE_SEGMENTS: Segment<Hemisphere>[] = [
  { value: 'north', label: 'North' },
  { value: 'south', label: 'South' },
];

const AXES = [
  { axis: 'latitude', fieldName: 'latitudeText', label: 'Latitude', placeholder: 'e.g. −24.995' },
  { axis: 'longitude', fieldName: 'longitudeText', label: 'Longitude', placeholder: 'e.g. 31.5925' },
] as const;

/** iOS's numeric pads have no minus key. Android's `numeric` pad asks for a sign and a decimal separator. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type CoordinatesFieldProps = Pick<SightingForm, 'values' | 'errors' | 'updateValues'>;

export function CoordinatesField({ values, errors, updateValues }: CoordinatesFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const { openSettings } = useServices();
  const { isLargeText } = useTheme();
  const [fixStatus, setFixStatus] = useState<FixResult['status'] | 'idle' | 'pending'>('idle');
  const accuracyText =
    values.accuracyMeters === null ? null : `Accurate to within ${formatNumber(values.accuracyMeters)}\u00a0m`;
  useAnnouncement(fixStatus === 'found' ? accuracyText : null);

  async function fillFromFix(): Promise<void> {
    setFixStatus('pending');
    const result = await dispatch(locateDevice());
    setFixStatus(result.status);
    if (result.status === 'found') {
      updateValues(currentValues => applyFix(currentValues, values, result.fix));
    }
  }

  return (
    <View style={styles.group}>
      <View style={[styles.inputs, !isLargeText && styles.sideBySide]}>
        {AXES.map(({ axis, fieldName, label, placeholder }) => (
          <Field key={axis} label={label} hint="Optional" error={errors[fieldName]} style={!isLargeText && styles.half}>
            <FormInput
              label={label}
              error={errors[fieldName]}
              placeholder={placeholder}
              value={values[fieldName]}
              onChangeText={text => updateValues(currentValues => setCoordinateText(currentValues, axis, text))}
              onBlur={() => updateValues(splitTypedPair)}
              keyboardType={KEYBOARD_TYPE}
              autoCorrect={false}
              enterKeyHint="done"
            />
          </Field>
        ))}
      </View>
      {accuracyText !== null && (
        <AppText variant="small" color="textSecondary">
          {accuracyText}
        </AppText>
      )}
      <View style={styles.controls}>
        <SegmentedControl
          label="Latitude north or south"
          segments={HEMISPHERE_SEGMENTS}
          selectedValue={getHemisphere(values)}
          onSelect={hemisphere => updateValues(currentValues => setHemisphere(currentValues, hemisphere))}
        />
        <Button
          size="small"
          variant="tonal"
          icon="locate-fixed"
          label={fixStatus === 'pending' ? 'Finding you…' : 'Use my location'}
          isBusy={fixStatus === 'pending'}
          onPress={fillFromFix}
          style={styles.locateButton}
        />
      </View>
      {fixStatus === 'denied' && (
        <Notice
          tone="warning"
          isAlert
          title="Nyoka can't use your location"
          message="Permission was denied, or location is switched off on this phone. Turn it on in Settings, or type the coordinates yourself."
          actions={<Button size="small" variant="surface" label="Settings" onPress={openSettings} />}
        />
      )}
      {fixStatus === 'unavailable' && (
        <Notice
          tone="warning"
          isAlert
          title="Location unavailable"
          message="Try again under open sky, type the coordinates, or save without them."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  inputs: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  locateButton: { flexGrow: 1 },
});
