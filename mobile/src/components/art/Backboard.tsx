import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors, type Tone, tones } from '../../theme';
import { type Glyph, Icon } from '../Icon';
import { Ball } from './Ball';

/** A hoop whose backboard carries an icon: the drawing of every empty and error state. */
export function Backboard({ icon, tone }: { icon: Glyph; tone: Tone }) {
  return (
    <View aria-hidden>
      <Svg width={160} height={116}>
        <G stroke={colors.ink} strokeWidth={2} strokeLinejoin="round">
          <Rect x={36} y={1} width={88} height={62} fill={tones[tone].tint} />
          <Path
            d="M62 63l7 32h22l7-32M62 63l18 32 18-32M80 63L69 95M80 63l11 32"
            fill="none"
            strokeWidth={1.5}
          />
          <Rect x={57} y={57} width={46} height={7} fill={colors.orange} />
        </G>
        <Ball x={132} y={95} radius={17} />
      </Svg>
      <View style={styles.icon}>
        <Icon glyph={icon} size={28} color={tones[tone].text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 15, left: 66 },
});
