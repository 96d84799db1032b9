import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/controls/Chip';
import { Row } from '@/components/layout/Row';
import type { OmittableField } from '@/lib/sharing/buildSharePayload';
import { listOmittableFields, OMITTABLE_FIELD_LABELS } from '@/lib/sharing/omittedFields';

type OmittedFieldChipsProps = {
  call: Call;
  omittedFields: readonly OmittableField[];
  onToggle: (field: OmittableField) => void;
};

export function OmittedFieldChips({
  call,
  omittedFields,
  onToggle,
}: OmittedFieldChipsProps): ReactElement | null {
  const fields = listOmittableFields(call);
  if (fields.length === 0) {
    return null;
  }

  return (
    <Row isWrapping>
      <AppText variant="label" color="textSecondary">
        Also leave out
      </AppText>
      {fields.map((field) => (
        <Chip
          key={field}
          role="checkbox"
          size="small"
          color="wellness"
          label={OMITTABLE_FIELD_LABELS[field]}
          aria-label={`Leave out ${OMITTABLE_FIELD_LABELS[field].toLowerCase()}`}
          icon={omittedFields.includes(field) ? 'eye-off' : undefined}
          isSelected={omittedFields.includes(field)}
          onPress={() => onToggle(field)}
        />
      ))}
    </Row>
  );
}
