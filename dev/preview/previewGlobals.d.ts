import type { FakeDependencies } from '../fakes/createFakeDependencies';
import type { DevControls } from '../toolbar/devControls';

declare global {
  /** app.html sets these for the toolbar and for browser automation. */
  interface Window {
    jiwarControls: DevControls;
    jiwarFakes: FakeDependencies;
  }
}
