import '../../web/src/early';
import '../../web/src/app.css';
import { showApp } from '../../web/src/BrowserApp';
import { browserPorts } from '../../web/src/ports';
import { CardSheet } from '../app/CardSheet';
import { withLocalPush } from '../app/localPush';
import { browserAlerts } from './alerts';

void showApp(
  withLocalPush(
    {
      ...browserPorts,
      CardCheckout: CardSheet,
      crashes: {
        report: error => console.error(error),
        failedCall: call => console.debug('Failed call', call),
      },
    },
    browserAlerts,
  ),
);
