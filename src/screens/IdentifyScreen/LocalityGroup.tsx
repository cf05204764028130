import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { LocalityRequestNotice } from '../../components/LocalityRequestNotice';
import { Section } from '../../components/Section';
import { useLocalityRequest } from '../../components/useLocalityRequest';
import { useStackNavigation } from '../../navigation/routes';
import { getChoiceLabel, GROUP_LABELS } from '../../species/labels';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLocality, setLocality } from '../../store/identifySlice';
import { SPACING } from '../../theme/metrics';

export function LocalityGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const locality = useAppSelector(selectLocality);
  const request = useLocalityRequest(resolvedLocality => dispatch(setLocality(resolvedLocality)));
  const isPending = request.status === 'pending';

  function chooseManually(): void {
    request.reset();
    navigation.navigate('LocalityPicker', { purpose: 'identify' });
  }

  return (
    <View style={styles.group}>
      <AppText variant="small" color="textSecondary">
        Stay five metres away. Choose only what you saw.
      </AppText>
      <Section title={GROUP_LABELS.locality}>
        <ChipRow>
          {locality ? (
            <Chip
              role="checkbox"
              isSelected
              label={getChoiceLabel({ group: 'locality', value: locality })}
              icon="map-pin"
              trailingIcon="x"
              onPress={() => dispatch(setLocality(null))}
            />
          ) : (
            <Chip
              role="button"
              label={isPending ? 'Finding you…' : 'Use my location'}
              icon="locate-fixed"
              isBusy={isPending}
              onPress={isPending ? request.reset : request.start}
            />
          )}
          <Chip role="button" label={locality ? 'Change' : 'Map or region'} icon="map" onPress={chooseManually} />
        </ChipRow>
        <LocalityRequestNotice request={request} onChooseManually={chooseManually} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.lg },
});
