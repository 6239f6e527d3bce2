import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { Ball } from './Ball';

/** A shot on its way to the hoop. It fills its blue parent, whatever its height. */
export function CourtScene() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 268"
      preserveAspectRatio="xMaxYMax meet"
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" stroke={colors.white} strokeWidth={2.5}>
        <G strokeOpacity={0.33}>
          <Path d="M30-600V50a165 165 0 0 0 330 0V-600M140-600V130a55 55 0 0 0 110 0V-600M140 130h110M170 22h50" />
          <Circle cx={195} cy={38} r={13} />
        </G>
        <Path
          d="M221 32c38 0 58 55 70 120"
          strokeDasharray="2 9"
          strokeLinecap="round"
        />
      </G>
      <Ball x={304} y={196} radius={42} />
    </Svg>
  );
}
