import { useEffect, useEffectEvent } from 'react';

/** Calls listener with the values of a react-hook-form form whenever one changes. */
export function useFormChange(form, listener) {
    const handleChange = useEffectEvent(listener);
    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback: ({ values }) => handleChange(values),
            }),
        [form],
    );
}
