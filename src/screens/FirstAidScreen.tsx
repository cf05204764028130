import type { ReactElement } from 'react';
import { FirstAid } from '../components/firstAid/FirstAid';
import type { StackScreenProps } from '../navigation/routes';

export function FirstAidScreen({ navigation }: StackScreenProps<'FirstAid'>): ReactElement {
  return <FirstAid onBack={navigation.goBack} />;
}
