import { Platform } from 'react-native';
import { pressControl } from '../../../__tests__/support/pressControl';
import { renderScreen } from '../../../__tests__/support/renderApp';
import { DateTimeField } from '../DateTimeField';

test('opening an empty field adopts a value only where the picker has no Cancel', async () => {
    const onChange = jest.fn();
    await renderScreen(() => <DateTimeField label="Time" mode="time" onChange={onChange} />);

    await pressControl('Time, Select');

    expect(onChange.mock.calls).toEqual(Platform.select({ ios: [['09:00']], android: [] }));
});
