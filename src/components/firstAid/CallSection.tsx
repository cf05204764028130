import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EMERGENCY_NUMBERS, getCallUrl } from '../../firstAid/emergencyNumbers';
import { findArea, findNearestCountry } from '../../species/rangeLookup';
import type { CountryCode } from '../../species/schema';
import { useAppSelector } from '../../store/hooks';
import { selectLastFix } from '../../store/locationSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { useGuide } from '../GuideProvider';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { OptionList } from '../OptionList';
import { useServices } from '../ServicesContext';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

const DEFAULT_COUNTRY_CODE: CountryCode = 'ZA';

export function CallSection(): ReactElement {
  const styles = useStyles();
  const { openUrl } = useServices();
  const { geography } = useGuide().catalog;
  const fix = useAppSelector(selectLastFix);
  const [chosenCountryCode, setChosenCountryCode] = useState<CountryCode | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [undialledNumber, setUndialledNumber] = useState<string | null>(null);

  const fixArea = fix && findArea(geography, [fix.longitude, fix.latitude]);
  // Northern Mozambique is outside the guide's region, but has Mozambique's numbers.
  const fixCountry = fixArea ?? (fix && findNearestCountry(geography, [fix.longitude, fix.latitude]));
  const countryCode = chosenCountryCode ?? fixCountry?.countryCode ?? DEFAULT_COUNTRY_CODE;
  const countries = geography.areas
    .filter(area => area.kind === 'country')
    .map(area => ({ value: area.countryCode, label: area.name }));
  const countryName = countries.find(country => country.value === countryCode)?.label ?? countryCode;

  function selectCountry(selectedCode: CountryCode): void {
    setChosenCountryCode(selectedCode);
    setUndialledNumber(null);
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          Call for help
        </AppText>
        <Chip
          role="button"
          label={countryName}
          accessibilityLabel={`Country: ${countryName}`}
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {fix && !fixArea && (
        <Notice
          tone="warning"
          message="You seem to be outside the area this guide covers. Check that the country is right."
        />
      )}
      {EMERGENCY_NUMBERS[countryCode].map(({ number, service }) => (
        <Touchable
          key={number}
          role="button"
          aria-label={`Call ${number}, ${service}`}
          onPress={() => openUrl(getCallUrl(number)).catch(() => setUndialledNumber(number))}
          style={styles.number}
        >
          <View style={styles.numberText}>
            <AppText variant="title" color="onPrimary" style={styles.digits}>
              {number}
            </AppText>
            <AppText color="onPrimary">{service}</AppText>
          </View>
          <Icon name="phone" color="onPrimary" size={24} />
        </Touchable>
      ))}
      {undialledNumber !== null && (
        <Notice
          tone="warning"
          isAlert
          title="This device can't make calls"
          message={`Dial ${undialledNumber} on a phone.`}
        />
      )}
      <AppText color="textSecondary">
        If a number fails, try 112 from a mobile. A call needs coverage from some network.
      </AppText>
      {isSheetOpen && (
        <Sheet title="Which country?" onClose={() => setIsSheetOpen(false)}>
          <OptionList label="Country" options={countries} selectedValue={countryCode} onSelect={selectCountry} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  number: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.primary,
  },
  numberText: { flex: 1 },
  digits: { fontFamily: FONTS.semiBold },
}));
