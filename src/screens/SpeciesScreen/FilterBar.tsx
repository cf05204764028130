import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { LocalityRequestNotice } from '../../components/LocalityRequestNotice';
import { OptionList, type Option } from '../../components/OptionList';
import { Sheet } from '../../components/Sheet';
import { useLocalityRequest } from '../../components/useLocalityRequest';
import { useStackNavigation } from '../../navigation/routes';
import { DANGER_LABELS, FAMILY_LABELS, getChoiceLabel } from '../../species/labels';
import { DANGER_LEVELS, type DangerLevel, type Family } from '../../species/schema';
import type { SpeciesFilters } from '../../species/speciesListItems';
import { useAppDispatch } from '../../store/hooks';
import { setNearbyLocality } from '../../store/locationSlice';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const DANGER_OPTIONS: Option<DangerLevel | null>[] = [
  { value: null, label: 'Any danger level' },
  ...DANGER_LEVELS.map(level => ({ value: level, label: DANGER_LABELS[level] })),
];

const FAMILY_OPTIONS: Option<Family | null>[] = [
  { value: null, label: 'All families' },
  ...Object.entries(FAMILY_LABELS).map(([family, label]) => ({ value: family as Family, label, detail: family })),
];

interface OptionChipProps<Value> {
  name: string;
  options: Option<Value | null>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

function OptionChip<Value>({ name, options, value, onChange }: OptionChipProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueLabel = options.find(option => option.value === value)?.label ?? name;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectValue(selectedValue: Value | null): void {
    setIsSheetOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        role="button"
        label={value === null ? name : valueLabel}
        accessibilityLabel={`${name}: ${valueLabel}`}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <Sheet title={name} onClose={() => setIsSheetOpen(false)}>
          <OptionList label={name} options={options} selectedValue={value} onSelect={selectValue} />
        </Sheet>
      )}
    </>
  );
}

interface FilterBarProps {
  /** Goes above the chips, or beside them on a phone held sideways. */
  searchField: ReactElement;
  filters: SpeciesFilters;
  onChangeFamily(family: Family | null): void;
  onChangeDangerLevel(dangerLevel: DangerLevel | null): void;
}

export function FilterBar({
  searchField,
  filters: { locality, dangerLevel, family },
  onChangeFamily,
  onChangeDangerLevel,
}: FilterBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { isShort } = useTheme();
  const request = useLocalityRequest(resolvedLocality => dispatch(setNearbyLocality(resolvedLocality)));

  function toggleNearMe(): void {
    if (locality || request.status === 'pending') {
      request.reset();
      dispatch(setNearbyLocality(null));
    } else {
      request.start();
    }
  }

  function chooseManually(): void {
    request.reset();
    navigation.navigate('LocalityPicker', { purpose: 'nearby' });
  }

  return (
    <>
      <View style={isShort && styles.sideBySide}>
        <View style={isShort ? styles.inlineSearch : styles.search}>{searchField}</View>
        <ScrollView
          horizontal
          style={styles.chipBar}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          <Chip
            role="checkbox"
            label={locality ? getChoiceLabel({ group: 'locality', value: locality }) : 'Near me'}
            icon="map-pin"
            trailingIcon={locality ? 'x' : undefined}
            isSelected={locality !== null}
            isBusy={request.status === 'pending'}
            onPress={toggleNearMe}
          />
          <OptionChip name="Danger" options={DANGER_OPTIONS} value={dangerLevel} onChange={onChangeDangerLevel} />
          <OptionChip name="Family" options={FAMILY_OPTIONS} value={family} onChange={onChangeFamily} />
        </ScrollView>
      </View>
      <ScrollView style={styles.noticeBox} contentContainerStyle={styles.notice}>
        <LocalityRequestNotice request={request} onChooseManually={chooseManually} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  search: { paddingHorizontal: SPACING.lg },
  inlineSearch: { width: '48%', paddingLeft: SPACING.lg },
  chipBar: { flexGrow: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  // Scrolls when large text or a short window leaves it too little room.
  noticeBox: { flexGrow: 0 },
  notice: { paddingHorizontal: SPACING.lg },
});
