import {createRoot} from 'react-dom/client';
import {AccessibilityInfo, TextInput} from 'react-native';
import {App} from '../../App';
import {standIns} from '../standIns';
import {offerControls} from './controls';

// The bottom sheet's input calls this, and react-native-web has only its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// react-native-web lacks these two, and tells screen readers nothing anyway.
Object.assign(AccessibilityInfo, {
  announceForAccessibilityWithOptions() {},
  sendAccessibilityEvent() {},
});

const root = createRoot(document.getElementById('root')!);
root.render(<App services={standIns} />);
offerControls(() => root.unmount());
