import './preview-page.css';

import { type ReactElement, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { DevPanel } from './DevPanel';
import { SelectField } from './SelectField';
import { usePreviewState } from './use-preview-state';

const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 640 },
  tablet: { width: 768, height: 1024 },
};

/** The app runs in an iframe, so that its modals and window dimensions are those of a phone. */
function PreviewPage({ frameUrl }: { frameUrl: string }): ReactElement {
  const [screenSize, setScreenSize] = useState<keyof typeof SCREEN_SIZES>('phone');
  // An iframe's `prefers-color-scheme` follows the `color-scheme` of its element.
  const [colorScheme, setColorScheme] = useState('light dark');
  const [state, refreshState] = usePreviewState();

  return (
    <main className="preview-page">
      <div className="phone" style={SCREEN_SIZES[screenSize]}>
        <iframe title="Paperdue" src={frameUrl} style={{ colorScheme }} allow="clipboard-write" />
        <time>{state?.now.toLocaleTimeString('en-GB', { timeStyle: 'short' })}</time>
      </div>
      <div className="panel" onChange={refreshState} onClick={refreshState}>
        <header>
          <h1>Paperdue preview</h1>
          <p>The app on a simulated phone. Its data stays in this browser.</p>
        </header>
        {state && (
          <DevPanel state={state}>
            <SelectField
              label="Screen"
              value={screenSize}
              options={{ phone: 'Phone, 390 pt', smallPhone: 'Small, 320 pt', tablet: 'Tablet' }}
              onChange={setScreenSize}
            />
            <SelectField
              label="Appearance"
              value={colorScheme}
              options={{ 'light dark': 'System', light: 'Light', dark: 'Dark' }}
              onChange={setColorScheme}
            />
          </DevPanel>
        )}
      </div>
    </main>
  );
}

export function showPreviewPage(parameters: URLSearchParams): void {
  Object.defineProperty(window, 'preview', { get: () => window.frames[0]?.preview });
  const container = document.getElementById('root') ?? document.body;
  createRoot(container).render(<PreviewPage frameUrl={`?frame=none&${parameters}`} />);
}
