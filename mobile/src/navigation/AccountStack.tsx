import type { ComponentProps } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useLaptop } from '../hooks/useLaptop';
import { screensFor } from './screens';
import { ScreenStack } from './ScreenStack';
import { TAB_NAMES } from './TabBar';
import { WithSideMenu } from './WithSideMenu';

const layout = (props: ComponentProps<typeof WithSideMenu>) => (
  <WithSideMenu {...props} />
);

export function AccountStack() {
  const wide: Record<string, unknown> = useLaptop()?.screens ?? {};
  const screens = Object.entries(screensFor(useAccount())).map(
    ([name, screen]) => [name, wide[name] ?? screen],
  );
  return (
    <ScreenStack
      screens={Object.fromEntries(screens)}
      tabs={TAB_NAMES}
      layout={layout}
    />
  );
}
