import { createRoot } from 'react-dom/client';

/** From this width there is room for the panel beside a phone-sized frame. */
const PANEL_FROM = 860;

const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.innerWidth >= PANEL_FROM) {
  const { Workbench } = await import('./panel/Workbench');
  root.render(<Workbench />);
} else {
  const [{ App }, { browserPorts }] = await Promise.all([
    import('../../mobile/src/App'),
    import('./ports'),
  ]);
  root.render(<App ports={browserPorts} />);
}
