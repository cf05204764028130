import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { useOpenEditor } from '../../components/sightings/useOpenEditor';
import { Touchable } from '../../components/Touchable';
import { useColumnMargin } from '../../components/useColumnMargin';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';

const BUTTON_SIZE = 56;
/** The space that content leaves for the button, at the bottom or on the right. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export function AddButton(): ReactElement {
  const styles = useStyles();
  const openEditor = useOpenEditor();
  const right = useColumnMargin() + SPACING.lg;
  return (
    <Touchable role="button" aria-label="Add sighting" onPress={() => openEditor()} style={[styles.button, { right }]}>
      <Icon name="plus" color="onPrimary" size={26} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: '0 3px 10px #00000040',
  },
}));
