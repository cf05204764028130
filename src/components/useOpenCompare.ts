import { useStackNavigation } from '../navigation/routes';
import { setSlots, type CompareState } from '../store/compareSlice';
import { useAppDispatch } from '../store/hooks';

/** Returns a callback that fills the slots and shows the Compare tab. */
export function useOpenCompare(): (slots: CompareState) => void {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  return slots => {
    dispatch(setSlots(slots));
    navigation.popTo('Tabs', { screen: 'Compare' });
  };
}
