import { type ReactNode, useEffect, useReducer } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type Laptop, LaptopContext } from '../../mobile/src/hooks/useLaptop';
import { useLanguage } from '../../mobile/src/i18n';
import { useAppSelector } from '../../mobile/src/store';
import { colors, column } from '../../mobile/src/theme';

const LAPTOP_FROM = 1024;

/** A download of its own, which no phone's browser fetches. */
let laptop: Laptop | undefined;

/** If it fails, the phone's layout serves. */
export async function loadLaptopIfWide() {
  if (window.innerWidth >= LAPTOP_FROM)
    laptop = (await import('./laptop').catch(() => undefined))?.laptop;
}

/** Gives staff the whole of a wide window, and everyone else one column. */
export function WindowFrame({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const isStaff = useAppSelector(state => Boolean(state.session.parent?.duty));
  const wanted = useWindowDimensions().width >= LAPTOP_FROM && isStaff;
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const layout = wanted ? laptop : undefined;

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useEffect(() => {
    if (wanted && !layout) void loadLaptopIfWide().then(redraw);
  }, [wanted, layout]);

  return (
    <LaptopContext value={layout}>
      <View style={[styles.page, !layout && column]}>{children}</View>
    </LaptopContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
});
