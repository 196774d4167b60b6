import { Platform } from 'react-native';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { SuggestingTextField } from './SuggestingTextField';
import { YesNoField } from './YesNoField';

// The numeric keypad of iOS has neither a minus sign nor Return.
const NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The control for the data type of `definition`. `inputProps` reach only a text input. */
export function AttributeField({
  definition,
  suggestions,
  inputProps,
  ...props
}) {
  switch (definition.dataType) {
    case 'boolean':
      return <YesNoField {...props} />;
    case 'date':
      return <DateField {...props} />;
    case 'choice':
      return (
        <ChoiceField
          options={definition.options.map(text => ({
            value: text,
            label: text,
          }))}
          // An imported value need not be among the options.
          text={props.value}
          isClearable
          {...props}
        />
      );
    case 'number':
      return (
        <SuggestingTextField
          keyboardType={NUMBER_KEYBOARD}
          autoCorrect={false}
          {...inputProps}
          {...props}
        />
      );
    default:
      return (
        <SuggestingTextField
          suggestions={suggestions}
          {...inputProps}
          {...props}
        />
      );
  }
}
