import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderScreen } from '../../../__tests__/support/renderApp';
import { BottomSheet } from '../BottomSheet';

test('an opening sheet closes the keyboard that would cover it', async () => {
    jest.spyOn(Keyboard, 'dismiss');

    await renderScreen(() => <BottomSheet isOpen title="Region" onClose={jest.fn()} />);

    await screen.findByText('Region');
    expect(Keyboard.dismiss).toHaveBeenCalled();
});
