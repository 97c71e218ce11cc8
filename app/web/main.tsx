import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { webDevice } from '../src/device/web';

createRoot(document.getElementById('root') as HTMLElement).render(<App device={webDevice} />);
