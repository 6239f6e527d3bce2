import { CommonActions, useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ComponentType } from 'react';
import { EmptyState, Screen } from '../../components';
import { useText } from '../../i18n';
import { linksText } from '../../i18n/links';

/** For an address that is cut short, or names a screen that this account does not have. */
export function NoSuchPageScreen() {
  const t = useText(linksText);
  const navigation = useNavigation();
  const name = navigation.getState()?.routeNames[0] ?? 'Tabs';
  return (
    <Screen title="HoopBell">
      <EmptyState
        icon={Unlink}
        tone="warning"
        title={t('cannotOpen')}
        hint={t('cannotOpenHint')}
        action={{
          label: t('toStart'),
          onPress: () =>
            navigation.dispatch(CommonActions.reset({ routes: [{ name }] })),
        }}
      />
    </Screen>
  );
}

export interface Routed {
  route: { params?: object };
}

/** For a screen that cannot do without these params, which an address may lack. */
export const needing = <P extends Routed>(
  params: string[],
  Step: ComponentType<P>,
) =>
  function Guarded(props: P) {
    return params.every(param => param in (props.route.params ?? {})) ? (
      <Step {...props} />
    ) : (
      <NoSuchPageScreen />
    );
  };
