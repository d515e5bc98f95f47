import {useEffect, useState, type ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import type {PhoneControls} from '../phone/controls';
import {Panel} from './Panel';

declare global {
  interface WindowEventMap {
    phonestarted: CustomEvent<PhoneControls>;
  }
}

/** The app runs in an iframe, so that its window and its dialogs are a phone's. */
function Preview(): ReactNode {
  const [phone, setPhone] = useState<PhoneControls>();

  useEffect(() => {
    window.addEventListener('phonestarted', event => setPhone(event.detail));
  }, []);

  return (
    <main>
      <div className="phone">
        <iframe title="Spareroll" src={`phone.html${location.search}`} />
      </div>
      <aside>
        <h1>Spareroll preview</h1>
        {phone ? <Panel phone={phone} /> : <p>Starting the app…</p>}
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
