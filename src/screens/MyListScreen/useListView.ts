import { useState } from 'react';
import type { SavedSighting, TabParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectLastSighting } from '../../store/sightingsSelectors';

export type ViewMode = 'list' | 'map';
type RouteParams = TabParamList['MyList'];

interface ListViewState {
  mode: ViewMode;
  filterSpeciesId: string | null;
  savedSighting: SavedSighting | null;
  /** The route parameters that the other fields already reflect. */
  appliedParams: RouteParams;
}

export interface ListView extends Omit<ListViewState, 'appliedParams'> {
  setMode(mode: ViewMode): void;
}

const INITIAL_STATE: ListViewState = {
  mode: 'list',
  filterSpeciesId: null,
  savedSighting: null,
  appliedParams: undefined,
};

function applyParams(state: ListViewState, params: NonNullable<RouteParams>): ListViewState {
  if ('filterSpeciesId' in params) {
    return { ...state, filterSpeciesId: params.filterSpeciesId, savedSighting: null, appliedParams: params };
  }
  const { savedSighting } = params;
  const filterSpeciesId = savedSighting.speciesId === state.filterSpeciesId ? state.filterSpeciesId : null;
  return { mode: 'list', filterSpeciesId, savedSighting, appliedParams: params };
}

/** What My List shows. A filter ends when it would hide a sighting that was just saved, or has no sightings left. */
export function useListView(params: RouteParams): ListView {
  const [state, setState] = useState(INITIAL_STATE);
  const { filterSpeciesId } = state;
  const isFilterEmpty = useAppSelector(root => filterSpeciesId !== null && !selectLastSighting(root, filterSpeciesId));
  if (params && params !== state.appliedParams) {
    setState(applyParams(state, params));
  } else if (isFilterEmpty) {
    setState({ ...state, filterSpeciesId: null });
  }
  return { ...state, setMode: mode => setState({ ...state, mode, savedSighting: null }) };
}
