const INPUT_STYLE = { padding: 12, border: '1px dashed #849291', borderRadius: 12, fontSize: 15 };

export function DateTimePicker({ mode, value, minimumDate, onChange, onClose }) {
    return (
        <input
            aria-label="System picker"
            type={mode}
            defaultValue={value}
            min={minimumDate}
            onChange={({ target }) => target.value && onChange(target.value)}
            onKeyDown={({ key }) => key === 'Enter' && onClose()}
            style={INPUT_STYLE}
        />
    );
}
