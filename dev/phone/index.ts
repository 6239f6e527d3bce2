import { AppRegistry } from 'react-native';
import { name } from '../../mobile/app.json';
import { phoneApp, phonePorts } from '../../mobile/src/native/phone';
import { buildSettings } from '../../mobile/src/native/settings';
import { CardSheet } from '../app/CardSheet';

AppRegistry.registerComponent(name, () =>
  phoneApp({ ...phonePorts(buildSettings()), CardCheckout: CardSheet }),
);
