import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '../../mobile/src/shell/App';
import { previewAdapters } from './adapters';
import { followFontScale } from './followFontScale';
import { MailboxLink } from './MailboxLink';

function Preview(): ReactNode {
  return (
    <div style={{ display: 'flex', flex: 1, flexDirection: 'column', minWidth: 0 }}>
      {__DEV__ && <MailboxLink apiUrl={previewAdapters.apiUrl} />}
      <App adapters={previewAdapters} />
    </div>
  );
}

followFontScale();
registerRootComponent(Preview);
