import NativeDateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { OS: defaultPlatform } = Platform;
const buildPicker = props => (
    <DateTimePicker
        mode="date"
        value="2027-03-14"
        onChange={jest.fn()}
        onClose={jest.fn()}
        {...props}
    />
);

function renderPicker(platform, props) {
    Platform.OS = platform;
    render(buildPicker(props));
    const nativePicker = platform === 'ios' ? NativeDateTimePicker : DateTimePickerAndroid.open;
    return nativePicker.mock.lastCall[0];
}

afterEach(() => {
    Platform.OS = defaultPlatform;
    jest.clearAllMocks();
});

test.each(['ios', 'android'])('starts on the local calendar date on %s', platform => {
    expect(renderPicker(platform).value).toEqual(new Date(2027, 2, 14));
});

test.each(['ios', 'android'])('reports a time as HH:mm on %s', platform => {
    const onChange = jest.fn();
    const { onValueChange } = renderPicker(platform, {
        mode: 'time',
        value: '09:00',
        onChange,
    });

    onValueChange({}, new Date(2000, 0, 1, 18, 30));

    expect(onChange).toHaveBeenCalledWith('18:30');
});

test.each([
    ['ios', 0],
    ['android', 1],
])('a selection on %s calls onClose %i times', (platform, expectedCallCount) => {
    const onClose = jest.fn();

    renderPicker(platform, { onClose }).onValueChange({}, new Date(2027, 2, 15));

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

test('does not reopen the Android dialog when its parent renders', () => {
    renderPicker('android');

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
