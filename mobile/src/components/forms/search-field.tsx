import { TextField, type TextFieldProps } from './text-field';

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={props.label}
      inputMode="search"
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      {...props}
    />
  );
}
