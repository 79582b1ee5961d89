import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { TripDraftEditor } from '@/hooks/useTripDraft';

import { DraftTextField } from './DraftTextField';
import { PhotoField } from './PhotoField';

interface DetailsSheetProps {
  editor: TripDraftEditor;
  onClose: () => void;
}

export function DetailsSheet({ editor, onClose }: DetailsSheetProps): ReactElement {
  return (
    <Sheet
      title="Photo and details"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Text color="secondary">
        What rescuers ask for first. Only this trip’s contacts can see it.
      </Text>
      <PhotoField
        photoUri={editor.draft.photoUri}
        onChange={(photoUri) => editor.updateDraft({ photoUri })}
      />
      <DraftTextField
        editor={editor}
        name="gearDescription"
        label="Clothing and gear"
        placeholder="Colors of your jacket, pack and tent"
        multiline
      />
      <DraftTextField
        editor={editor}
        name="routeDescription"
        label="Planned route"
        placeholder="Trails, direction and where you turn back"
        multiline
      />
      <DraftTextField
        editor={editor}
        name="vehicleDescription"
        label="Vehicle"
        placeholder="Make, color and plate"
        hint="Remembered for your next trip."
        multiline
      />
    </Sheet>
  );
}
