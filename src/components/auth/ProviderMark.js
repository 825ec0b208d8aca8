import Svg, { Path } from 'react-native-svg';
import { PROVIDER_BRANDS } from '../../assets/providers/providerBrands';
import { useProviderColors } from './useProviderColors';

/** The logo of provider, coloured for a background of its brand's fill. */
export function ProviderMark({ provider }) {
    const { markSize, viewBox, shapes } = PROVIDER_BRANDS[provider];
    const { mark } = useProviderColors(provider);
    return (
        <Svg width={markSize} height={markSize} viewBox={viewBox}>
            {shapes.map(({ path, fill = mark }) => (
                <Path key={path} d={path} fill={fill} />
            ))}
        </Svg>
    );
}
