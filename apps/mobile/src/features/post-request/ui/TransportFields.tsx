import { REQUEST_LIMITS } from '@qaris/contract';
import { SPEC_FIELDS, TEMP_CLASSES } from '@qaris/market';
import type { ReactNode } from 'react';
import { FormChoice, FormCity, FormDay, FormNumber, FormText } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { Row } from '@/shared/ui';
import { PinField } from './PinField';

export function TransportFields(): ReactNode {
  const t = useT();
  return (
    <>
      <Row gap="md" align="flex-start">
        <FormCity fills name="originCity" label={t('request.from')} />
        <FormCity fills name="destination" label={t('request.to')} />
      </Row>
      <FormChoice
        name="tempClass"
        label={t('request.tempClass')}
        options={TEMP_CLASSES}
        nameOf={(option) => t(`tempClass.${option}`)}
      />
      <FormDay name="pickupDate" label={t('request.pickupDate')} />
      <Row gap="md" align="flex-start">
        <FormText
          fills
          isOptional
          name="cargo"
          label={t('request.cargo')}
          placeholder={t('newRequest.cargoPlaceholder')}
          bounds={{ max: REQUEST_LIMITS.cargo }}
        />
        <FormNumber
          fills
          isOptional
          name="tons"
          label={t('request.tons')}
          field={SPEC_FIELDS.capacityTons}
        />
      </Row>
      <FormText
        isOptional
        multiline
        isGrowing
        name="note"
        label={t('newRequest.transportNote')}
        bounds={{ max: REQUEST_LIMITS.note }}
      />
      <PinField />
    </>
  );
}
