import { ChipGroup } from './ChipGroup';
import { FieldFrame } from './FieldFrame';

export function ChipField({ label, hint, error, options, value, onChange, ref }) {
    return (
        <FieldFrame ref={ref} label={label} hint={hint} error={error}>
            <ChipGroup options={options} value={value} onChange={onChange} />
        </FieldFrame>
    );
}
