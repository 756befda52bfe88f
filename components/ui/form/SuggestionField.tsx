import { type PropsWithChildren, type ReactNode, useId, useState } from 'react';
import { Keyboard } from 'react-native';

import { Column } from '../layout';
import { useFieldGroup } from './FieldGroup';
import { type Suggestion, SuggestionList } from './SuggestionList';
import { TextField, type TextFieldProps } from './TextField';

interface SuggestionFieldProps<Item> extends TextFieldProps {
  /** The part of the text to search for; all of it by default. */
  query?: string;
  search: (query: string) => readonly Item[];
  formatDetail?: (suggestion: Item) => string;
  onPick: (suggestion: Item) => void;
}

/** A text field that suggests as the user types. `children` show beneath it while no suggestion does. */
export function SuggestionField<Item extends Suggestion>({
  value,
  query = value,
  search,
  formatDetail,
  onPick,
  onChangeText,
  children,
  ...fieldProps
}: PropsWithChildren<SuggestionFieldProps<Item>>): ReactNode {
  const fieldId = useId();
  const { activeFieldId, setActiveFieldId } = useFieldGroup();
  // Only typed text gets suggestions; a value set by a pick, a paste or a reset does not.
  const [typedText, setTypedText] = useState<string | null>(null);
  const suggestions = activeFieldId === fieldId && typedText === value ? search(query) : [];

  function handleChangeText(text: string): void {
    setActiveFieldId(fieldId);
    setTypedText(text);
    onChangeText(text);
  }

  function handlePick(suggestion: Item): void {
    Keyboard.dismiss();
    setActiveFieldId(null);
    onPick(suggestion);
  }

  return (
    <Column gap="sm">
      <TextField
        isClearable
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        fieldId={fieldId}
        value={value}
        onChangeText={handleChangeText}
        onSubmitEditing={() => setActiveFieldId(null)}
        {...fieldProps}
      />
      {suggestions.length > 0 ? (
        <SuggestionList
          query={query}
          suggestions={suggestions}
          formatDetail={formatDetail}
          onPick={handlePick}
        />
      ) : (
        children
      )}
    </Column>
  );
}
