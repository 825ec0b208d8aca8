import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, QueryList, TextButton } from '..';
import { pressControl } from '../../../__tests__/support/pressControl';
import { renderScreen } from '../../../__tests__/support/renderApp';

function IndexedCell({ index, ...viewProps }) {
    return <View testID={`cell-${index}`} {...viewProps} />;
}

function FilterableList() {
    const [items, setItems] = useState([{ id: 'first' }, { id: 'second' }]);
    return (
        <QueryList
            query={{ items }}
            header={<TextButton label="Filter" onPress={() => setItems(items.slice(0, 1))} />}
            renderItem={({ item }) => <AppText>{item.id}</AppText>}
            CellRendererComponent={IndexedCell}
        />
    );
}

test('ignores a layout event that arrives after its row was removed', async () => {
    await renderScreen(FilterableList);
    const { onLayout } = (await screen.findByTestId('cell-1')).props;
    const event = { nativeEvent: { layout: { width: 100, height: 50 } } };

    await pressControl('Filter');

    expect(() => act(() => onLayout(event))).not.toThrow();
});
