import type { ReactElement } from 'react';

import { FIELD_STRINGS } from '@/data/strings/itemEditorStrings';
import type { RequiredField } from '@/domain/editor/validateItem';
import type { ItemEditor } from '@/hooks/useItemEditor';

import { FieldError } from '../common/adult/TextField';

interface Props {
  editor: ItemEditor;
  field: RequiredField;
}

export function MissingFieldError({ editor, field }: Props): ReactElement | null {
  const isShown = editor.isSubmitted && editor.validation.missingFields.includes(field);
  return isShown ? <FieldError message={FIELD_STRINGS[field].error} /> : null;
}
