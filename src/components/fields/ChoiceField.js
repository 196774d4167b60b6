import { useRef } from 'react';
import { SelectField } from './SelectField';
import { useOptionPicker } from './useOptionPicker';

/** One of `options` (see useOptionPicker). When it `isClearable`, the user can return it to null. */
export function ChoiceField({
  value,
  options,
  isClearable,
  onChange,
  ...props
}) {
  const pickOption = useOptionPicker();
  const anchorRef = useRef(null);
  const title = props.label ?? props['aria-label'];
  return (
    <SelectField
      ref={anchorRef}
      text={options.find(option => option.value === value)?.label}
      onPress={() => pickOption({ title, options, value, anchorRef, onChange })}
      onClear={isClearable ? () => onChange(null) : undefined}
      {...props}
    />
  );
}
