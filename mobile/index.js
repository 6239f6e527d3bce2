import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { phoneApp, phonePorts } from './src/native/phone';
import { buildSettings } from './src/native/settings';

AppRegistry.registerComponent(name, () =>
  phoneApp(phonePorts(buildSettings())),
);
