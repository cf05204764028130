import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DropLastChoiceButton } from '../../components/DropLastChoiceButton';
import { useIdentification } from '../../components/useIdentification';
import { useStackNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearChoices, selectChoices } from '../../store/identifySlice';

export function IdentifyActions(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const hasChoices = useAppSelector(selectChoices).length > 0;
  const hasMatches = useIdentification().matches.length > 0;
  return (
    <>
      {hasChoices && <Button variant="text" size="small" label="Clear" onPress={() => dispatch(clearChoices())} />}
      {!hasMatches && <DropLastChoiceButton style={styles.action} />}
      <Button
        size="small"
        label={hasMatches ? 'Show results' : 'Near matches'}
        isDisabled={!hasChoices}
        onPress={() => navigation.navigate('IdentifyResults')}
        style={!hasMatches && styles.action}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
