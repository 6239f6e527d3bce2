import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';

export function SideCourt() {
  return (
    <Svg aria-hidden width={124} height={152}>
      <G fill="none" stroke={colors.white} strokeOpacity={0.22} strokeWidth={2}>
        <Path d="M124 2H76a74 74 0 0 0 0 148h48M124 51H59a25 25 0 0 0 0 50h65M59 51v50" />
        <Circle cx={105} cy={76} r={8} />
      </G>
    </Svg>
  );
}
