import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { TripDraftEditor } from '@/hooks/useTripDraft';
import type { TripTextField } from '@/utils/tripDraft';

interface DraftTextFieldProps extends TextFieldProps {
  editor: TripDraftEditor;
  name: TripTextField;
}

/** Writes each keystroke to the draft, so that closing its sheet loses nothing. */
export function DraftTextField({ editor, name, ...props }: DraftTextFieldProps): ReactElement {
  return (
    <TextField
      value={editor.draft[name]}
      onChangeText={(text) => editor.updateDraft({ [name]: text })}
      errorMessage={editor.draft.textErrors[name]?.[0]}
      // A multiline field then grows, and the sheet scrolls its caret above the keyboard.
      scrollEnabled={false}
      {...props}
    />
  );
}
