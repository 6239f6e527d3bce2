import '../../../web/src/app.css';
import { APP_PATH } from '@hoopbell/domain';
import { createRoot } from 'react-dom/client';
import { Workbench } from './Workbench';

/** From this width there is room for the panel beside a phone-sized frame. */
const PANEL_FROM = 860;

if (window.innerWidth < PANEL_FROM) location.replace(`${APP_PATH}/`);
else
  createRoot(document.getElementById('root') as HTMLElement).render(
    <Workbench />,
  );
