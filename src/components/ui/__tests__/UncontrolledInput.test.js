import { fireEvent, render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { UncontrolledInput } from '../UncontrolledInput';

const buildInput = value => (
    <UncontrolledInput aria-label="Name" value={value} onChangeText={jest.fn()} />
);

test('writes nothing back to the native field while Hangul is composed', () => {
    render(buildInput(''));

    for (const text of ['ㅎ', '하', '한']) {
        fireEvent.changeText(screen.getByLabelText('Name'), text);
        screen.rerender(buildInput(text));
    }

    const { value, defaultValue } = screen.getByLabelText('Name').props;
    expect({ value, defaultValue }).toEqual({ value: undefined, defaultValue: '' });
});

test('shows a value that was set from outside', () => {
    render(buildInput(''));

    screen.rerender(buildInput('한서윤'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('한서윤');
});

test('starts from the typed text after a change of theme', () => {
    render(buildInput('한'));
    fireEvent.changeText(screen.getByLabelText('Name'), '한서윤');

    useColorScheme.mockReturnValue('dark');
    screen.rerender(buildInput('한서윤'));

    expect(screen.getByLabelText('Name').props.defaultValue).toBe('한서윤');
});
