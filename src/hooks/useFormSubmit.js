import { getFieldErrorMessage } from '../utils/errorMessages';

/**
 * Returns an onPress handler that validates a react-hook-form form and calls submit(values).
 * The server's field errors appear under their fields. The error is rethrown for the button's toast.
 */
export function useFormSubmit(form, submit) {
    return async function submitForm() {
        try {
            await form.handleSubmit(values => submit(values))();
        } catch (error) {
            Object.entries(error.fields ?? {})
                .filter(([path]) => form.getValues(path) !== undefined)
                .forEach(([path, fieldError], index) => {
                    const message = getFieldErrorMessage(fieldError);
                    form.setError(
                        path,
                        { type: fieldError.code, message },
                        { shouldFocus: index === 0 },
                    );
                });
            throw error;
        }
    };
}
