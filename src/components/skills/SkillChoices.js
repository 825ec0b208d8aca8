import { useTranslation } from 'react-i18next';
import { ChipField } from '../ui';
import { useSkills } from '../../hooks/useSkills';

/** One group of chips per skill kind. value lists the ticked ids, and its other entries are kept. */
export function SkillChoices({ kinds, value, onChange }) {
    const { t } = useTranslation();
    const { listSkillOptions } = useSkills();
    return kinds.map(kind => (
        <ChipField
            key={kind}
            label={t(`skills.kinds.${kind}`)}
            options={listSkillOptions(kind)}
            value={value}
            onChange={onChange}
        />
    ));
}
