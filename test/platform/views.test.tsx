import { fireEvent, render, screen } from '@testing-library/react-native';
import DatePicker from '../../src/platform/native/views/DatePicker';
import PhotoGallery from '../../src/platform/native/views/PhotoGallery';
import VideoPlayer from '../../src/platform/native/views/VideoPlayer';

jest.mock('react-native-awesome-gallery', () => 'NativeGallery');
jest.mock('react-native-date-picker', () => 'NativeDatePicker');
jest.mock('react-native-video', () => 'NativeVideo');

test('DatePicker reports the selected date', () => {
  const onChange = jest.fn();
  const selectedDate = new Date(2027, 0, 9);
  render(
    <DatePicker
      accessibilityLabel="Date"
      locale="ar"
      mode="date"
      onChange={onChange}
      value={new Date(2027, 0, 8)}
    />,
  );

  fireEvent(screen.getByLabelText('Date'), 'dateChange', selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});

test('PhotoGallery takes the size of its parent', () => {
  const uris = ['file:///a.jpg'];
  const layout = { width: 320, height: 500 };
  render(
    <PhotoGallery
      initialIndex={0}
      onClose={jest.fn()}
      onIndexChange={jest.fn()}
      uris={uris}
    />,
  );

  fireEvent(screen.root, 'layout', { nativeEvent: { layout } });

  expect(
    screen.root.findByProps({ data: uris }).props.containerDimensions,
  ).toEqual(layout);
});

test('VideoPlayer reports a playback error', () => {
  const onError = jest.fn();
  render(
    <VideoPlayer
      accessibilityLabel="Video"
      onError={onError}
      uri="file:///a.mp4"
    />,
  );

  fireEvent(screen.getByLabelText('Video'), 'error', {
    error: { errorCode: '22004' },
  });

  expect(onError).toHaveBeenCalledWith();
});
