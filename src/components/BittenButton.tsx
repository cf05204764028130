import type { ReactElement } from 'react';
import { useStackNavigation } from '../navigation/routes';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function BittenButton(): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useStackNavigation();
  return (
    <Touchable
      role="button"
      aria-label="Bitten?"
      accessibilityHint="Opens first aid and emergency numbers"
      onPress={() => navigation.navigate('FirstAid')}
      style={styles.button}
    >
      {!isLargeText && <Icon name="cross" color="onEmergency" size={16} />}
      <AppText variant="smallStrong" color="onEmergency" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Bitten?
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.full,
    backgroundColor: colors.emergency,
  },
}));
