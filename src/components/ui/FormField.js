import { useController } from 'react-hook-form';
import { getFieldErrorMessage } from '../../utils/errorMessages';
import { findViolation } from '../../utils/fieldValidation';
import { FormInput } from './FormInput';

/**
 * Connects a field component (FormInput, ChipField, DateTimeField, RegionField) to react-hook-form.
 * constraints is an entry of the generated CONSTRAINTS, so the form and the server share one rule.
 * patternMessage replaces the general message for a value that does not match constraints.pattern.
 */
export function FormField({
    control,
    name,
    component: Field = FormInput,
    constraints,
    isRequired,
    patternMessage,
    ...fieldProps
}) {
    function validateValue(value) {
        const violation = findViolation(value, constraints, isRequired);
        if (violation?.code === 'string_pattern_mismatch' && patternMessage) {
            return patternMessage;
        }
        return violation ? getFieldErrorMessage(violation) : true;
    }

    const { field, fieldState } = useController({
        control,
        name,
        rules: { validate: validateValue },
    });
    return (
        <Field
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            lengthLimit={constraints?.maxLength}
            onChange={field.onChange}
            onBlur={field.onBlur}
            {...fieldProps}
        />
    );
}
