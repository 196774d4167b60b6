import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/services/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getNativeProps = () => DateTimePicker.mock.lastCall[0];

describe.each([
  ['ios', 'inline'],
  ['android', 'default'],
])('DatePicker on %s', (platform, expectedDisplay) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  test(`uses the ${expectedDisplay} display`, () => {
    render(<DatePicker value={null} />);
    expect(getNativeProps().display).toBe(expectedDisplay);
  });

  test('shows value in the local time zone', () => {
    render(<DatePicker value="2026-03-01" />);
    expect(getNativeProps().value.toDateString()).toBe('Sun Mar 01 2026');
  });

  test.each([0, 23])('reports the local date at hour %i', hour => {
    const onChange = jest.fn();
    render(<DatePicker value={null} onChange={onChange} />);
    getNativeProps().onValueChange({}, new Date(2026, 0, 5, hour, 30));
    expect(onChange).toHaveBeenCalledWith('2026-01-05');
  });

  test('keeps the native props when its parent renders again', () => {
    const { rerender } = render(
      <DatePicker value={null} onChange={jest.fn()} />,
    );
    const firstProps = getNativeProps();
    rerender(<DatePicker value={null} onChange={jest.fn()} />);
    expect(getNativeProps()).toEqual(firstProps);
  });

  test('calls the latest onDismiss', () => {
    const onDismiss = jest.fn();
    const { rerender } = render(
      <DatePicker value={null} onDismiss={jest.fn()} />,
    );
    rerender(<DatePicker value={null} onDismiss={onDismiss} />);
    getNativeProps().onDismiss();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
