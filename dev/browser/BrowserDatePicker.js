const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  height: 48,
  marginTop: 8,
  padding: '0 12px',
  border: '1px solid GrayText',
  borderRadius: 8,
  background: 'transparent',
  font: '16px NunitoSans-Regular, sans-serif',
};

export function BrowserDatePicker({
  value,
  locale,
  colorScheme,
  onChange,
  onDismiss,
}) {
  // A partly typed year such as 0002 is below `min`, and therefore invalid.
  function handleChange({ target }) {
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  function handleKeyDown({ key }) {
    if (key === 'Enter' || key === 'Escape') {
      onDismiss();
    }
  }

  return (
    <input
      autoFocus
      required
      type="date"
      data-testid="date-picker"
      min="1000-01-01"
      max="9999-12-31"
      lang={locale}
      defaultValue={value ?? ''}
      style={{ ...INPUT_STYLE, colorScheme }}
      onChange={handleChange}
      onKeyDown={handleKeyDown}
    />
  );
}
