import { setSlots, type CompareState } from '../store/compareSlice';
import { useAppDispatch } from '../store/hooks';
import { useShowTab } from './useShowTab';

/** Returns a callback that fills the slots and shows the Compare tab. */
export function useOpenCompare(): (slots: CompareState) => void {
  const dispatch = useAppDispatch();
  const showTab = useShowTab();
  return slots => {
    dispatch(setSlots(slots));
    showTab('Compare');
  };
}
