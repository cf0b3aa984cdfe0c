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

test('DatePicker accepts any time on the first and last day', () => {
  render(
    <DatePicker
      accessibilityLabel="Date"
      locale="ar"
      maximumDate={new Date(2027, 0, 20, 10, 30)}
      minimumDate={new Date(2027, 0, 8, 10, 30)}
      mode="date"
      onChange={jest.fn()}
      value={new Date(2027, 0, 9)}
    />,
  );

  expect(screen.getByLabelText('Date').props).toMatchObject({
    minimumDate: new Date(2027, 0, 8),
    maximumDate: new Date(2027, 0, 20, 23, 59, 59, 999),
  });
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
