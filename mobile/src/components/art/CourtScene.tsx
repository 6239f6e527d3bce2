import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { Ball } from './Ball';

/** The court is drawn this wide, and scaled to its parent. */
const COURT = 390;

/** A shot on its way to the hoop. The taller the picture, the longer the shot. */
export function CourtScene({
  width,
  height,
}: {
  width: number;
  height: number;
}) {
  const depth = (height / width) * COURT;
  const ballY = depth - 72;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${COURT} ${depth}`}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" stroke={colors.white} strokeWidth={2.5}>
        <G strokeOpacity={0.33}>
          <Path d="M30 0v50a165 165 0 0 0 330 0V0M140 0v130a55 55 0 0 0 110 0V0M140 130h110M170 22h50M0 340h390" />
          <Circle cx={195} cy={38} r={13} />
          <Circle cx={195} cy={340} r={55} />
        </G>
        <Path
          d={`M221 32Q272 32 294 ${ballY - 46}`}
          strokeDasharray="2 9"
          strokeLinecap="round"
        />
      </G>
      <Ball x={304} y={ballY} radius={42} />
    </Svg>
  );
}
