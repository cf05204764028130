import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

// The drawing's unit is one centimetre.
const PERSON_HEIGHT_CM = 170;
const PERSON_WIDTH_CM = 50;
const MIN_DRAWING_WIDTH_CM = 200;
const SNAKE_LANE_HEIGHT_CM = 16;

/** A figure lying on its back, head to the left, from the neck to the soles. */
const PERSON_BODY_PATH =
  'M22 21 L27 20 C28 10 30 5 37 4 L88 1 C95 1 96 8 89 8 L46 11 C62 13 72 12 86 10 L162 13 L166 9 C170 8 170 12 170 21 ' +
  'L96 25 L170 29 C170 38 170 42 166 41 L162 37 L86 40 C72 38 62 37 46 39 L89 42 C96 42 95 49 88 49 L37 46 ' +
  'C30 45 28 40 27 30 L22 29 Z';

/** A straight snake with its head at the left, centred on `centerY`. */
function getSnakePath(lengthCm: number, centerY: number): string {
  const radius = Math.max(0.9, Math.min(lengthCm / 45, 6));
  const getPoint = (x: number, y: number): string => `${x * lengthCm} ${centerY + y * radius}`;
  return [
    `M${getPoint(0, 0)}`,
    `C${getPoint(0, -0.9)} ${getPoint(0.05, -1.3)} ${getPoint(0.07, -0.7)}`,
    `C${getPoint(0.4, -1.3)} ${getPoint(0.75, -1.2)} ${getPoint(1, 0)}`,
    `C${getPoint(0.75, 1.2)} ${getPoint(0.4, 1.3)} ${getPoint(0.07, 0.7)}`,
    `C${getPoint(0.05, 1.3)} ${getPoint(0, 0.9)} ${getPoint(0, 0)}`,
  ].join(' ');
}

interface LengthDiagramProps {
  averageCm: number;
  maxCm: number;
}

export function LengthDiagram({ averageCm, maxCm }: LengthDiagramProps): ReactElement {
  const { colors } = useTheme();
  const width = Math.max(MIN_DRAWING_WIDTH_CM, maxCm);
  const height = 2 * SNAKE_LANE_HEIGHT_CM + PERSON_WIDTH_CM;
  return (
    <View style={styles.diagram}>
      <View aria-hidden style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Path d={getSnakePath(averageCm, SNAKE_LANE_HEIGHT_CM * 0.45)} fill={colors.primary} />
          <Path d={getSnakePath(maxCm, SNAKE_LANE_HEIGHT_CM * 1.35)} fill={colors.primary} opacity={0.45} />
          <G transform={`translate(0 ${2 * SNAKE_LANE_HEIGHT_CM})`} fill={colors.outline} opacity={0.45}>
            <Circle cx={11} cy={PERSON_WIDTH_CM / 2} r={11} />
            <Path d={PERSON_BODY_PATH} />
          </G>
        </Svg>
      </View>
      <AppText variant="caption" color="textSecondary">
        Both lengths beside a person {PERSON_HEIGHT_CM / 100} m tall
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: SPACING.sm, maxWidth: 420 },
});
