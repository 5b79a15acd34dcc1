import type { ReactElement } from 'react';

import type { PreviewControls } from '../preview-controls';
import { downloadFile } from '../services/file-dialogs';

import type { OpenDialog } from './system-store';

const TITLES = { share: 'Share sheet', unlock: 'Phone unlock', settings: 'System settings' };
const PERMISSIONS = [
  { name: 'notifications', label: 'Allow notifications' },
  { name: 'camera', label: 'Allow camera' },
] as const;

interface SystemDialogProps {
  dialog: OpenDialog;
  controls: PreviewControls;
}

export function SystemDialog({ dialog, controls }: SystemDialogProps): ReactElement {
  return (
    <div className="system-backdrop">
      <div className="system-dialog" role="dialog" aria-label={TITLES[dialog.kind]}>
        <h2>{TITLES[dialog.kind]}</h2>

        {dialog.kind === 'share' && dialog.share.text && <pre>{dialog.share.text}</pre>}
        {dialog.kind === 'share' &&
          dialog.share.files.map((file, index) => (
            <button key={index} className="system-row" onClick={() => downloadFile(file)}>
              <span>{file.name}</span>
              <small>Download</small>
            </button>
          ))}

        {dialog.kind === 'settings' &&
          PERMISSIONS.map(({ name, label }) => (
            <label key={name} className="system-row">
              {label}
              <input
                type="checkbox"
                defaultChecked={controls.getState().settings[name] === 'granted'}
                onChange={({ target }) =>
                  controls.update({ [name]: target.checked ? 'granted' : 'denied' })
                }
              />
            </label>
          ))}

        {dialog.kind === 'unlock' && <p>{dialog.message}</p>}
        <footer>
          {dialog.kind === 'unlock' && <button onClick={() => dialog.close(false)}>Cancel</button>}
          <button onClick={() => dialog.close(true)}>
            {dialog.kind === 'unlock' ? 'Authenticate' : 'Done'}
          </button>
        </footer>
      </div>
    </div>
  );
}
