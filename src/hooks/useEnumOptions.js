import { useTranslation } from 'react-i18next';
import { NAMESPACES } from '../i18n';
import { ENUMS } from '../services/generated/schemas';

/** Returns {value, label} for each member of an API enum. Labels have the key `<enumName>.<value>`. */
export function useEnumOptions(enumName) {
    const { t } = useTranslation();
    return ENUMS[enumName].map(value => ({
        value,
        label: t(`${enumName}.${value}`, { ns: NAMESPACES }),
    }));
}
