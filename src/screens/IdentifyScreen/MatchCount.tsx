import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIdentification } from '../../components/useIdentification';
import { describeDanger, describeMatchCount } from '../../species/describeIdentification';
import { useAppSelector } from '../../store/hooks';
import { selectChoices } from '../../store/identifySlice';

export function MatchCount(): ReactElement {
  const hasChoices = useAppSelector(selectChoices).length > 0;
  const identification = useIdentification();
  const countText = describeMatchCount(identification);
  const dangerText = describeDanger(identification);
  useAnnouncement(hasChoices ? `${countText}. ${dangerText}` : null);
  return (
    <View accessible style={[styles.count, identification.matches.length === 0 && styles.noMatchCount]}>
      <AppText variant="smallStrong">{countText}</AppText>
      <AppText variant="label" color="dangerous">
        {dangerText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexBasis: 96 },
  // Wide enough to push the two buttons of this state onto their own row.
  noMatchCount: { flexBasis: '70%' },
});
