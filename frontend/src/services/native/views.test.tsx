import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeWebView } from './NativeWebView';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PICKED_DATE = new Date('2027-03-15T15:00:00Z');
const PICKED_TIME = new Date('2027-03-15T19:30:00Z');
const onChange = jest.fn();
const onClose = jest.fn();

function renderPicker(mode: 'date' | 'datetime') {
  render(
    <NativeDateTimePicker
      label="Start"
      mode={mode}
      value={new Date(0)}
      timeZone="America/Chicago"
      onChange={onChange}
      onClose={onClose}
    />,
  );
}

if (Platform.OS === 'android') {
  const getLastDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  test('opens the time dialog on the picked date', () => {
    renderPicker('datetime');

    getLastDialog().onValueChange({}, PICKED_DATE);

    expect(getLastDialog()).toMatchObject({
      mode: 'time',
      value: PICKED_DATE,
      timeZoneName: 'America/Chicago',
    });
  });

  test('reports one value after both dialogs', () => {
    renderPicker('datetime');

    getLastDialog().onValueChange({}, PICKED_DATE);
    getLastDialog().onValueChange({}, PICKED_TIME);

    expect(onChange.mock.calls).toEqual([[PICKED_TIME]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('changes nothing when the time dialog is cancelled', () => {
    renderPicker('datetime');

    getLastDialog().onValueChange({}, PICKED_DATE);
    getLastDialog().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
} else {
  test('reports each turn of the wheel and stays open', () => {
    renderPicker('datetime');

    fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, PICKED_TIME);

    expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
    expect(onClose).not.toHaveBeenCalled();
  });
}

test("the web view passes on the page's messages", () => {
  const onMessage = jest.fn();
  render(<NativeWebView url="https://api.test/viewer" title="Handbook" onMessage={onMessage} />);

  fireEvent(screen.getByLabelText('Handbook'), 'message', { nativeEvent: { data: 'page:2' } });

  expect(onMessage).toHaveBeenCalledWith('page:2');
});

test('the web view stays on the origin of its URL', () => {
  render(<NativeWebView url="https://api.test/viewer?file=1" title="Handbook" />);

  expect(screen.getByLabelText('Handbook')).toHaveProp('originWhitelist', ['https://api.test']);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'the web view reports %s as an error',
  (eventName) => {
    const onError = jest.fn();
    render(<NativeWebView url="https://api.test/viewer" title="Handbook" onError={onError} />);

    fireEvent(screen.getByLabelText('Handbook'), eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
