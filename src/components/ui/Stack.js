import { View } from 'react-native';
import { spacing } from '../../theme';

/** A vertical flex container. gap is a key of spacing; isFlexible takes the remaining space. */
export function VStack({ gap, align, justify, isFlexible, style, ...viewProps }) {
    const layout = {
        gap: spacing[gap],
        alignItems: align,
        justifyContent: justify,
        flex: isFlexible ? 1 : undefined,
    };
    return <View style={[layout, style]} {...viewProps} />;
}

/** A horizontal flex container with the props of VStack. */
export function HStack({ align = 'center', isWrapping, style, ...stackProps }) {
    const layout = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
    return <VStack align={align} style={[layout, style]} {...stackProps} />;
}
