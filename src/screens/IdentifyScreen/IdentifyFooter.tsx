import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DropLastChoiceButton } from '../../components/DropLastChoiceButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIdentification } from '../../components/useIdentification';
import { useStackNavigation } from '../../navigation/routes';
import { describeDanger, describeMatchCount } from '../../species/describeIdentification';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearChoices, selectChoices } from '../../store/identifySlice';

export function IdentifyFooter(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const hasChoices = useAppSelector(selectChoices).length > 0;
  const identification = useIdentification();
  const hasMatches = identification.matches.length > 0;
  const countText = describeMatchCount(identification);
  const dangerText = describeDanger(identification);
  useAnnouncement(hasChoices ? `${countText}. ${dangerText}` : null);

  return (
    <ScreenFooter isAboveTabBar>
      <View accessible style={[styles.count, !hasMatches && styles.noMatchCount]}>
        <AppText variant="smallStrong">{countText}</AppText>
        <AppText variant="label" color="dangerous">
          {dangerText}
        </AppText>
      </View>
      {hasChoices && <Button variant="text" size="small" label="Clear" onPress={() => dispatch(clearChoices())} />}
      {!hasMatches && <DropLastChoiceButton style={styles.action} />}
      <Button
        size="small"
        label={hasMatches ? 'Show results' : 'Near matches'}
        isDisabled={!hasChoices}
        onPress={() => navigation.navigate('IdentifyResults')}
        style={!hasMatches && styles.action}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexBasis: 96 },
  noMatchCount: { flexBasis: '70%' },
  action: { flexGrow: 1 },
});
