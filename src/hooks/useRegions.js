import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { generatedApi } from '../services/generated/endpoints';

const selectRegionsQuery = generatedApi.endpoints.getRegions.select();

/** Returns the regions by code, which AccountGate has loaded, and their localised names. */
export function useRegions() {
    const regions = useSelector(state => selectRegionsQuery(state).data);
    const isKorean = useTranslation().i18n.language === 'ko';

    return useMemo(() => {
        function getRegionName(code) {
            const { level, nameKo, nameEn, aliases } = regions[code];
            // A province's first alias is its everyday short name, such as 서울.
            const koreanName = level === 'province' ? aliases[0] : nameKo;
            return isKorean ? koreanName : nameEn;
        }

        function getFullRegionName(code) {
            const { provinceCode } = regions[code];
            const [name, provinceName] = [code, provinceCode].map(getRegionName);
            if (code === provinceCode) {
                return name;
            }
            return isKorean ? `${provinceName} ${name}` : `${name}, ${provinceName}`;
        }

        return { regions, getRegionName, getFullRegionName };
    }, [isKorean, regions]);
}
