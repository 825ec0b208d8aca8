import { PROVIDER_BRANDS } from '../../assets/providers/providerBrands';
import { useTheme } from '../../theme';

/** Returns {fill, border, mark, label} of provider for the current theme. */
export function useProviderColors(provider) {
    return PROVIDER_BRANDS[provider][useTheme().isDark ? 'dark' : 'light'];
}
