import './early';
import { APP_PATH } from '@hoopbell/domain';
import { showApp } from './BrowserApp';
import { browserPorts } from './ports';
import { Upgrade } from './Upgrade';

// Storing the app for offline use waits until it can no longer slow the first screen.
// Some messengers' browsers have no service workers, and a private window may refuse one.
void showApp(browserPorts, <Upgrade />)
  .then(() => navigator.serviceWorker?.register(`${APP_PATH}/offline.js`))
  .catch(() => undefined);
