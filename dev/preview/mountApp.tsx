import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createAppServices } from '../../src/services/createAppServices';
import { createPreviewPlatform } from './createPreviewPlatform';
import { SystemBars } from './SystemBars';

export async function mountApp(): Promise<void> {
  const services = createAppServices(await createPreviewPlatform());
  const container = document.createElement('div');
  container.className = 'app';
  document.body.append(container);
  createRoot(container).render(
    <>
      <App services={services} />
      <SystemBars />
    </>,
  );
}
