import { createRoot } from 'react-dom/client';
import DevToolbar from '../toolbar/DevToolbar';

const root = createRoot(document.getElementById('toolbar')!);
const frame = document.querySelector('iframe')!;

// Each load of the frame creates new fakes, so the key resets the toolbar's state.
frame.addEventListener('load', event =>
  root.render(
    <DevToolbar
      key={event.timeStamp}
      controls={frame.contentWindow!.jiwarControls}
      isInitiallyExpanded={window.innerWidth > frame.offsetWidth}
    />,
  ),
);
frame.src = `./app.html${window.location.search}`;
