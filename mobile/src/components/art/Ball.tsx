import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';

/** The ball, for use inside an Svg. */
export function Ball({
  x,
  y,
  radius,
}: {
  x: number;
  y: number;
  radius: number;
}) {
  const scale = radius / 42;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle cx={4} cy={4} r={43} fill={colors.ink} />
      <G transform="rotate(-18)" stroke={colors.ink} strokeWidth={2.4 / scale}>
        <Circle r={42} fill={colors.orange} />
        <Path
          d="M-42 0h84M0-42v84M-29-30c17 16 17 44 0 60M29-30c-17 16-17 44 0 60"
          fill="none"
        />
      </G>
    </G>
  );
}
