import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { renderScreen } from '../../../__tests__/support/renderApp';
import { BottomSheet } from '../BottomSheet';

test('an opening sheet closes the keyboard that would cover it', async () => {
    jest.spyOn(Keyboard, 'dismiss');

    await renderScreen(() => <BottomSheet isOpen title="Region" onClose={jest.fn()} />);

    await screen.findByText('Region');
    expect(Keyboard.dismiss).toHaveBeenCalled();
});

test('a sheet reserves the height of an open keyboard', async () => {
    useKeyboardState.mockImplementation(select => select({ isVisible: true, height: 300 }));

    await renderScreen(() => <BottomSheet isOpen title="Region" onClose={jest.fn()} />);

    expect(await screen.findByTestId('keyboard-spacer')).toHaveStyle({ height: 300 });
});
