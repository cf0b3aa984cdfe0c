import { View } from 'react-native';
import type { PlatformViews } from '../../../src/platform/views';
import FakeDatePicker from './FakeDatePicker';
import FakeMapView from './FakeMapView';
import FakeModal from './FakeModal';
import FakePhotoGallery from './FakePhotoGallery';
import FakeVideoPlayer from './FakeVideoPlayer';

export function createFakeViews(videoPosterUri: string): PlatformViews {
  return {
    DatePicker: FakeDatePicker,
    KeyboardAvoidingView: View,
    KeyboardProvider: ({ children }) => children,
    MapView: FakeMapView,
    Modal: FakeModal,
    PhotoGallery: FakePhotoGallery,
    Skeleton: ({ children }) => children,
    VideoPlayer: props => (
      <FakeVideoPlayer {...props} posterUri={videoPosterUri} />
    ),
  };
}
