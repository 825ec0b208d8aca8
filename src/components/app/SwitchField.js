import { useController } from 'react-hook-form';
import { SwitchRow } from '../ui';

/** Connects a SwitchRow to the boolean field name of a react-hook-form form. */
export function SwitchField({ control, name, ...rowProps }) {
    const { field } = useController({ control, name });
    return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
