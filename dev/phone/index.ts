import { AppRegistry } from 'react-native';
import { name } from '../../mobile/app.json';
import { phoneApp, phonePorts } from '../../mobile/src/native/phone';
import { buildSettings } from '../../mobile/src/native/settings';
import { CardSheet } from '../app/CardSheet';
import { withLocalPush } from '../app/localPush';
import { notifeeAlerts } from './alerts';

AppRegistry.registerComponent(name, () =>
  phoneApp(
    withLocalPush(
      { ...phonePorts(buildSettings()), CardCheckout: CardSheet },
      notifeeAlerts,
    ),
  ),
);
