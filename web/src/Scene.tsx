import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, cx } from '../../mobile/src/theme';

interface Props extends ViewProps {
  front: boolean;
  unopened?: boolean;
}

/** A screen or tab. One that is not in front stays in the page, and the style sheet hides it. */
export function Scene({ front, unopened, ...rest }: Props) {
  const covered = {
    'aria-hidden': !front,
    dataSet: { covered: !front, unopened },
  };
  return <View {...covered} {...rest} style={cx(styles, 'scene', { front })} />;
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0 },
  front: { zIndex: 1, backgroundColor: colors.white },
});
