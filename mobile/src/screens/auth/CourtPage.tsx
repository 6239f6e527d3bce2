import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  type ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Stack, Text } from '../../components';
import { CourtScene } from '../../components/art/CourtScene';
import { Wordmark } from '../../components/art/Wordmark';
import { FormScroll } from '../../components/FormScroll';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { colors, column, cx, size, space } from '../../theme';

const PICTURE_SHARE = 0.32;

interface Props {
  title: string;
  hint?: string;
  /** The first screen: nothing to go back to, and the picture takes the spare room. */
  first?: boolean;
  children: ReactNode;
}

/** The frame of the signed-out screens: the court above, a form below. */
export function CourtPage({ title, hint, first, children }: Props) {
  const t = useText(commonText);
  const navigation = useNavigation();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const minHeight = Math.round(height * PICTURE_SHARE);
  const [pictureHeight, setPictureHeight] = useState(minHeight);
  const [pageWidth, setPageWidth] = useState<number>(column.maxWidth);
  const scroller = useRef<ScrollView>(null);

  // The picture makes way for the keyboard, so that the fields and their button stay in view.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      scroller.current?.scrollTo({ y: minHeight }),
    );
    return () => shown.remove();
  }, [minHeight]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {focused && <StatusBar barStyle="light-content" />}
      <View style={[styles.underStatusBar, { height: insets.top }]} />
      <FormScroll
        ref={scroller}
        bounces={false}
        contentContainerStyle={styles.spare}
      >
        <View
          style={[cx(styles, 'picture', { spare: first }), { minHeight }]}
          onLayout={({ nativeEvent: { layout } }) => {
            setPictureHeight(layout.height || minHeight);
            setPageWidth(layout.width || column.maxWidth);
          }}
        >
          <CourtScene
            width={Math.min(width, pageWidth)}
            height={pictureHeight}
          />
          {!first && (
            <View style={styles.back}>
              <IconButton
                icon={ArrowLeft}
                label={t('back')}
                onPress={navigation.goBack}
              />
            </View>
          )}
          <View style={styles.wordmark}>
            <Wordmark />
          </View>
        </View>
        <Stack
          role="form"
          gap={space.gutter}
          style={[
            cx(styles, 'form', { spare: !first }),
            { paddingBottom: insets.bottom + space.gutter },
          ]}
        >
          <Stack gap={2}>
            <Text role="heading" variant="figure">
              {title}
            </Text>
            {Boolean(hint) && <Text color="muted">{hint}</Text>}
          </Stack>
          {children}
        </Stack>
      </FormScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
  spare: { flexGrow: 1 },
  underStatusBar: { backgroundColor: colors.blue },
  picture: {
    backgroundColor: colors.blue,
    borderBottomWidth: size.border,
    borderColor: colors.ink,
  },
  back: { position: 'absolute', top: space.gutter, left: space.wideGutter },
  wordmark: { position: 'absolute', bottom: 22, left: space.wideGutter },
  form: { padding: space.wideGutter },
});
